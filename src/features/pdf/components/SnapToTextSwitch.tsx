import TextSelect from 'lucide-react-native/icons/text-select';
import type { ReactNode } from 'react';
import { BarToggle, reportIfUnsaved } from '@/components';
import { t } from '@/i18n';
import { snapsToText } from '../stores/snapsToText';

export function SnapToTextSwitch(): ReactNode {
    const snaps = snapsToText.useValue();
    return (
        <BarToggle
            role="switch"
            aria-checked={snaps}
            selected={snaps}
            icon={TextSelect}
            label={t('pdf.snapToText')}
            onPress={() => void reportIfUnsaved(snapsToText.set(!snaps))}
        />
    );
}
