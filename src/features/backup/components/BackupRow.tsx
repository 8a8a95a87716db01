import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { ValueRow } from '@/components';
import { t } from '@/i18n';
import { useBackupAge } from '../hooks/useBackupAge';

export function BackupRow(): ReactNode {
    const navigation = useNavigation();
    const age = useBackupAge();
    return (
        <ValueRow
            icon={Archive}
            label={t('backup.title')}
            detail={age ? t('backup.rowAgo', { age }) : t('backup.rowNever')}
            onPress={() => navigation.navigate('Backup')}
        />
    );
}
