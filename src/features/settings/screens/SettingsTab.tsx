import type { ReactNode } from 'react';
import { RowGroup, TabFrame } from '@/components';
import { BackupRow } from '@/features/backup';
import { DefaultPaperRow } from '@/features/paper';
import { ProRows } from '@/features/pro';
import { StylusRows } from '@/features/stylus';
import { t } from '@/i18n';
import { ThemePicker } from '../components/ThemePicker';

export function SettingsTab(): ReactNode {
    return (
        <TabFrame title={t('settings.title')} subtitle={t('settings.subtitle')} narrow>
            <RowGroup caption={t('settings.theme')}>
                <ThemePicker />
            </RowGroup>
            <RowGroup caption={t('settings.writing')}>
                <DefaultPaperRow />
            </RowGroup>
            <StylusRows />
            <RowGroup caption={t('settings.data')}>
                <BackupRow />
            </RowGroup>
            <RowGroup caption={t('settings.plan')}>
                <ProRows />
            </RowGroup>
        </TabFrame>
    );
}
