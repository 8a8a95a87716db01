import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Clock from 'lucide-react-native/icons/clock';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import {
    ActionButton,
    Block,
    Label,
    RowGroup,
    StackFrame,
    useStored,
    ValueRow,
} from '@/components';
import { t } from '@/i18n';
import type { Selection } from '@/services/database/dump';
import { readNotebooks } from '@/services/database/notebooks';
import { OutcomeCard, ProgressCard } from '../components/JobCards';
import { NotebookChoice } from '../components/NotebookChoice';
import { useBackupAge } from '../hooks/useBackupAge';
import { useBackupJobs } from '../hooks/useBackupJobs';

export function BackupScreen(): ReactNode {
    const { isBusy, progress, outcome, create, restore, cancel } = useBackupJobs();
    const { data: notebooks = [] } = useStored(['notebooks'], readNotebooks);
    const [selection, setSelection] = useState<Selection>(null);
    const age = useBackupAge();

    function startRestore(): void {
        // The chosen notebooks may not outlive it.
        setSelection(null);
        void restore();
    }

    return (
        <StackFrame title={t('backup.title')} news={Boolean(progress) || outcome} narrow>
            {progress && <ProgressCard {...progress} onCancel={cancel} />}
            {outcome && <OutcomeCard {...outcome} />}
            <RowGroup caption={t('backup.backUpCaption')}>
                <ValueRow
                    icon={Clock}
                    label={t('backup.lastBackup')}
                    value={age ? t('backup.ago', { age }) : t('backup.never')}
                />
                <NotebookChoice
                    notebooks={notebooks}
                    selection={selection}
                    disabled={isBusy}
                    onChange={setSelection}
                />
                <Block gap="m" padding="m" paddingTop="s">
                    <Label variant="detail">{t('backup.backUpHelp')}</Label>
                    <ActionButton
                        icon={Share}
                        label={t('backup.create')}
                        disabled={isBusy}
                        onPress={() => void create(selection)}
                    />
                </Block>
            </RowGroup>
            <RowGroup caption={t('backup.restoreCaption')}>
                <Block gap="m" padding="m">
                    <Label variant="detail">{t('backup.restoreHelp')}</Label>
                    <ActionButton
                        kind="secondary"
                        icon={ArchiveRestore}
                        label={t('backup.restore')}
                        disabled={isBusy}
                        onPress={startRestore}
                    />
                </Block>
            </RowGroup>
        </StackFrame>
    );
}
