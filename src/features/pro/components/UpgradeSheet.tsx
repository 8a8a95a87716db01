import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { ActionButton, askInSheet, Block, Glyph, Label } from '@/components';
import { t } from '@/i18n';
import { buyPro, isAllowed, restorePro, type StoreOutcome } from '../stores/entitlement';
import { FREE_NOTEBOOKS, FREE_PDF_PAGES, type Need } from '../utils/rules';

const BENEFITS = [
    'notebooks',
    'nesting',
    'pdf',
    'recording',
    'export',
    'styles',
    'backup',
] as const;

function Offer({ need, onUnlocked }: { need?: Need; onUnlocked(): void }): ReactNode {
    const [waitingFor, setWaitingFor] = useState<() => Promise<StoreOutcome>>();
    const [failure, setFailure] = useState<string>();

    async function ask(request: () => Promise<StoreOutcome>): Promise<void> {
        setFailure(undefined);
        setWaitingFor(() => request);
        const outcome = await request();
        setWaitingFor(undefined);
        if (outcome === 'unlocked') onUnlocked();
        else setFailure(t(`pro.outcome.${outcome}`));
    }

    return (
        <Block gap="m">
            <Label color="quiet" textAlign="center">
                {need &&
                    `${t(`pro.reason.${need.kind}`, { notebooks: FREE_NOTEBOOKS, pages: FREE_PDF_PAGES })} `}
                {t('pro.terms')}
            </Label>
            <Block gap="s" padding="m" borderRadius="l" backgroundColor="recessed">
                {BENEFITS.map((benefit) => (
                    <Block key={benefit} flexDirection="row" alignItems="center" gap="sm">
                        <Glyph icon={Check} colour="accent" size={18} />
                        <Label flex={1}>{t(`pro.benefit.${benefit}`)}</Label>
                    </Block>
                ))}
            </Block>
            {failure && (
                <Label variant="strong" color="danger" textAlign="center" role="alert">
                    {failure}
                </Label>
            )}
            <Block gap="xs">
                <ActionButton
                    label={t('pro.buy')}
                    busy={waitingFor === buyPro}
                    disabled={Boolean(waitingFor)}
                    onPress={() => ask(buyPro)}
                />
                <ActionButton
                    kind="plain"
                    label={t('pro.restore')}
                    busy={waitingFor === restorePro}
                    disabled={Boolean(waitingFor)}
                    onPress={() => ask(restorePro)}
                />
            </Block>
        </Block>
    );
}

/** Opens the Upgrade sheet, and resolves with whether the user left it with Pro. */
export async function offerUpgrade(need?: Need): Promise<boolean> {
    const unlocked = await askInSheet<true>({
        title: t('pro.title'),
        testID: 'upgrade-sheet',
        content: (answer) => <Offer need={need} onUnlocked={() => answer(true)} />,
    });
    return unlocked ?? false;
}

/** Whether the user may go ahead, after offering Pro if `need` takes it. */
export async function ensureAllowed(need: Need): Promise<boolean> {
    return isAllowed(need) || offerUpgrade(need);
}
