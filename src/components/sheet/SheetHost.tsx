import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { TEXT_GROWTH, TOUCH_SIZE, useColours } from '@/theme';
import { Block } from '../Block';
import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { onBackKey } from './onBackKey';
import { EnclosingSheet, useSheets, type Sheet } from './sheets';

const MAX_WIDTH = 560;
const SLIDE = { duration: 180 };

export function SheetHost(): ReactNode {
    const sheets = useSheets();
    return sheets.map((sheet) => (
        <SheetLayer key={sheet.key} sheet={sheet} uppermost={sheet === sheets.at(-1)} />
    ));
}

function SheetLayer({ sheet, uppermost }: { sheet: Sheet; uppermost: boolean }): ReactNode {
    const { dismissable = true } = sheet;
    const colours = useColours();
    const insets = useSafeAreaInsets();
    const { width } = useWindowDimensions();
    const [interceptor, setInterceptor] = useState<(() => void) | null>(null);
    const intercept = useCallback(
        (handler: (() => void) | null) => setInterceptor(() => handler),
        [],
    );

    const dismiss = useCallback((): void => {
        if (dismissable) (interceptor ?? sheet.close)();
    }, [dismissable, interceptor, sheet]);
    useEffect(() => (uppermost ? onBackKey(dismiss) : undefined), [uppermost, dismiss]);

    return (
        <Block style={StyleSheet.absoluteFill} aria-hidden={!uppermost}>
            <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={dismiss}
                style={{ flex: 1, backgroundColor: colours.scrim }}
            />
            <BottomSheet
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                topInset={insets.top + 24}
                animationConfigs={SLIDE}
                enablePanDownToClose={dismissable && !interceptor}
                enableContentPanningGesture={false}
                // Over-drag pads the sheet, and a browser scrolls to that padding on focus.
                enableOverDrag={false}
                overDragResistanceFactor={0}
                keyboardBlurBehavior="restore"
                handleComponent={Handle}
                backgroundComponent={null}
                style={{
                    marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2),
                    borderTopLeftRadius: 16,
                    borderTopRightRadius: 16,
                    backgroundColor: colours.card,
                }}
                onClose={sheet.close}
            >
                <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                    <Block
                        role="dialog"
                        aria-modal
                        aria-label={sheet.title}
                        testID={sheet.testID}
                        onAccessibilityEscape={dismiss}
                        gap="s"
                        paddingHorizontal="m"
                        style={{ paddingBottom: insets.bottom + 24 }}
                    >
                        <TitleBar title={sheet.title} onClose={dismissable ? dismiss : undefined} />
                        <EnclosingSheet value={intercept}>
                            {sheet.content(sheet.close)}
                        </EnclosingSheet>
                    </Block>
                </BottomSheetScrollView>
            </BottomSheet>
        </Block>
    );
}

function Handle(): ReactNode {
    return (
        <Block alignItems="center" paddingTop="sm" paddingBottom="s">
            <Block width={48} height={5} borderRadius="pill" backgroundColor="hairline" />
        </Block>
    );
}

function TitleBar({ title, onClose }: { title: string; onClose?(): void }): ReactNode {
    return (
        <Block flexDirection="row" alignItems="center" minHeight={TOUCH_SIZE}>
            {onClose && <Block width={TOUCH_SIZE} />}
            <Label
                variant="title"
                role="heading"
                textAlign="center"
                numberOfLines={3}
                maxFontSizeMultiplier={TEXT_GROWTH.title}
                flex={1}
            >
                {title}
            </Label>
            {onClose && (
                <IconButton icon={X} colour="quiet" label={t('common.close')} onPress={onClose} />
            )}
        </Block>
    );
}
