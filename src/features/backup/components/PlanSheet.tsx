import Merge from 'lucide-react-native/icons/merge';
import Replace from 'lucide-react-native/icons/replace';
import { useState, type ReactNode } from 'react';
import { askInSheet, Label, MenuRow, RowGroup } from '@/components';
import { ensureAllowed, useAllows } from '@/features/pro';
import { t } from '@/i18n';
import type { Selection } from '@/services/database/dump';
import { readNotebooks, type Notebook } from '@/services/database/notebooks';
import type { RestorePlan } from '../utils/restoreBackup';
import { contentsText } from '../utils/wording';
import { NotebookChoice } from './NotebookChoice';

interface PlanFormProps {
    arriving: readonly Notebook[];
    present: readonly Notebook[];
    onPlan(plan: RestorePlan): void;
}

function PlanForm({ arriving, present, onPlan }: PlanFormProps): ReactNode {
    const [selection, setSelection] = useState<Selection>(null);
    const mayMerge = useAllows()({ kind: 'merge' });
    const losesNotebooks = present.length > 0;

    async function merge(): Promise<void> {
        if (await ensureAllowed({ kind: 'merge' })) onPlan({ mode: 'merge', selection });
    }

    return (
        <>
            <Label variant="strong" textAlign="center">
                {t('backup.planGains', { contents: contentsText(arriving, selection) })}
            </Label>
            <Label color="quiet" textAlign="center" marginBottom="s">
                {losesNotebooks
                    ? t('backup.planLoses', { contents: contentsText(present) })
                    : t('backup.planEmpty')}
            </Label>
            <RowGroup>
                <NotebookChoice
                    notebooks={arriving}
                    selection={selection}
                    onChange={setSelection}
                />
            </RowGroup>
            <MenuRow
                icon={Merge}
                label={t('backup.merge')}
                note={mayMerge ? undefined : t('pro.badge')}
                onPress={() => void merge()}
            />
            <MenuRow
                icon={Replace}
                label={t('backup.replace')}
                danger={losesNotebooks}
                onPress={() => onPlan({ mode: 'replace', selection })}
            />
        </>
    );
}

/** Asks what to do with a backup that has passed its checks. */
export async function askForPlan(arriving: readonly Notebook[]): Promise<RestorePlan | undefined> {
    const present = await readNotebooks();
    return askInSheet<RestorePlan>({
        title: t('backup.planTitle'),
        content: (answer) => <PlanForm arriving={arriving} present={present} onPlan={answer} />,
    });
}
