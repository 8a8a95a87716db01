import type { ReactNode } from 'react';
import { Block, RowGroup, TabFrame, useHasTwoColumns } from '@/components';
import { BackupRow } from '@/features/backup';
import { DefaultPaperRow } from '@/features/paper';
import { ProRows } from '@/features/pro';
import { StylusRows } from '@/features/stylus';
import { t } from '@/i18n';
import { ThemePicker } from '../components/ThemePicker';

export function SettingsTab(): ReactNode {
    const hasTwoColumns = useHasTwoColumns();
    const column = { gap: 'l', flex: hasTwoColumns ? 1 : undefined } as const;
    return (
        <TabFrame title={t('settings.title')} subtitle={t('settings.subtitle')}>
            <Block flexDirection={hasTwoColumns ? 'row' : 'column'} gap="l">
                <Block {...column}>
                    <RowGroup caption={t('settings.theme')}>
                        <ThemePicker />
                    </RowGroup>
                    <RowGroup caption={t('settings.writing')}>
                        <DefaultPaperRow />
                    </RowGroup>
                    <StylusRows />
                </Block>
                <Block {...column}>
                    <RowGroup caption={t('settings.data')}>
                        <BackupRow />
                    </RowGroup>
                    <RowGroup caption={t('settings.plan')}>
                        <ProRows />
                    </RowGroup>
                </Block>
            </Block>
        </TabFrame>
    );
}
