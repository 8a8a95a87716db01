import BadgeCheck from 'lucide-react-native/icons/badge-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { showFailure, showToast, ValueRow } from '@/components';
import { t } from '@/i18n';
import { restorePro, useIsPro } from '../stores/entitlement';
import { offerUpgrade } from './UpgradeSheet';

export function ProRows(): ReactNode {
    const isPro = useIsPro();
    const [restoring, setRestoring] = useState(false);

    async function restore(): Promise<void> {
        setRestoring(true);
        const outcome = await restorePro();
        setRestoring(false);
        (outcome === 'unlocked' ? showToast : showFailure)(t(`pro.outcome.${outcome}`));
    }

    return (
        <>
            {isPro ? (
                <ValueRow icon={BadgeCheck} label={t('pro.title')} value={t('pro.active')} />
            ) : (
                <ValueRow
                    icon={Sparkles}
                    label={t('pro.upgrade')}
                    value={t('pro.free')}
                    onPress={() => void offerUpgrade()}
                />
            )}
            <ValueRow
                icon={RotateCcw}
                label={t('pro.restore')}
                disabled={restoring}
                onPress={restore}
            />
        </>
    );
}
