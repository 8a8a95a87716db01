import Pointer from 'lucide-react-native/icons/pointer';
import PointerOff from 'lucide-react-native/icons/pointer-off';
import type { ReactNode } from 'react';
import { IconButton, reportIfUnsaved, showToast } from '@/components';
import { t } from '@/i18n';
import { useInputRules } from '../hooks/useInputRules';
import { fingerDraws } from '../stores/stylusSettings';

export function FingerDrawButton(): ReactNode {
    const draws = useInputRules().fingerDraws;
    const toggle = (): void => {
        showToast(t(draws ? 'stylus.fingerDrawsOff' : 'stylus.fingerDrawsOn'));
        void reportIfUnsaved(fingerDraws.set(!draws));
    };
    return (
        <IconButton
            role="switch"
            aria-checked={draws}
            label={t('stylus.fingerDraws')}
            icon={draws ? Pointer : PointerOff}
            onPress={toggle}
        />
    );
}
