import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { t } from '@/i18n';
import { Block } from './Block';
import { Glyph } from './Glyph';
import { Label } from './Label';

function show(type: 'success' | 'error', text1: string, visibilityTime: number): void {
    Toast.show({ type, text1, visibilityTime });
    AccessibilityInfo.announceForAccessibility(text1);
}

export function showToast(message: string): void {
    show('success', message, 3000);
}

export function showFailure(message: string): void {
    show('error', message, 6000);
}

/** Tells the user if `change` fails, and resolves with whether it was saved. */
export async function reportIfUnsaved(change: Promise<unknown>): Promise<boolean> {
    try {
        await change;
        return true;
    } catch {
        showFailure(t('common.notSaved'));
        return false;
    }
}

function toastCard({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
    if (!isVisible) return null;
    const failed = type === 'error';
    return (
        <Block
            role="alert"
            flexDirection="row"
            alignItems="center"
            gap="sm"
            maxWidth={480}
            marginHorizontal="m"
            padding="m"
            borderRadius="xl"
            borderWidth={1}
            borderColor={failed ? 'danger' : 'hairline'}
            backgroundColor="card"
            style={{ pointerEvents: 'none', boxShadow: '0 4px 16px #00000026' }}
        >
            <Glyph
                icon={failed ? CircleAlert : CircleCheck}
                colour={failed ? 'danger' : 'accent'}
            />
            <Label variant="detailStrong" flexShrink={1}>
                {text1}
            </Label>
        </Block>
    );
}

const CARDS: ToastConfig = { success: toastCard, error: toastCard };

export function ToastHost(): ReactNode {
    return <Toast config={CARDS} topOffset={useSafeAreaInsets().top + 8} />;
}
