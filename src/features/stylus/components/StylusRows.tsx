import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { reportIfUnsaved, RowGroup, SwitchRow, ValueRow } from '@/components';
import { t } from '@/i18n';
import { useInputRules } from '../hooks/useInputRules';
import { fingerDraws, sideButtonErase } from '../stores/stylusSettings';

export function StylusRows(): ReactNode {
    const navigation = useNavigation();
    const rules = useInputRules();
    return (
        <RowGroup caption={t('stylus.caption')}>
            <SwitchRow
                icon={Eraser}
                label={t('stylus.sideButtonErase')}
                detail={t('stylus.sideButtonDetail')}
                value={rules.sideButtonErase}
                onChange={(on) => reportIfUnsaved(sideButtonErase.set(on))}
            />
            <SwitchRow
                icon={Pointer}
                label={t('stylus.fingerDraws')}
                detail={t(rules.fingerDraws ? 'stylus.fingerDrawsOn' : 'stylus.fingerDrawsOff')}
                value={rules.fingerDraws}
                onChange={(on) => reportIfUnsaved(fingerDraws.set(on))}
            />
            <ValueRow
                icon={PenLine}
                label={t('stylus.pad.title')}
                detail={t('stylus.pad.detail')}
                onPress={() => navigation.navigate('StylusPad')}
            />
        </RowGroup>
    );
}
