import Library from 'lucide-react-native/icons/library';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactNode } from 'react';
import { ActionButton, askInSheet, MenuRow, ValueRow } from '@/components';
import { ensureAllowed, useAllows } from '@/features/pro';
import { t } from '@/i18n';
import type { Selection } from '@/services/database/dump';
import type { Notebook } from '@/services/database/notebooks';

interface ChoiceProps {
    notebooks: readonly Notebook[];
    selection: Selection;
    onChange(selection: Selection): void;
}

function Checklist({ notebooks, selection, onChange }: ChoiceProps): ReactNode {
    const [chosen, setChosen] = useState(selection ?? notebooks.map(({ id }) => id));
    return (
        <>
            {notebooks.map(({ id, name, noteCount }) => {
                const isChosen = chosen.includes(id);
                return (
                    <MenuRow
                        key={id}
                        role="checkbox"
                        aria-checked={isChosen}
                        icon={isChosen ? SquareCheck : Square}
                        label={name}
                        note={t('backup.notes', { count: noteCount })}
                        onPress={() =>
                            setChosen(
                                isChosen ? chosen.filter((other) => other !== id) : [...chosen, id],
                            )
                        }
                    />
                );
            })}
            <ActionButton
                label={t('common.done')}
                disabled={chosen.length === 0}
                onPress={() => onChange(chosen.length === notebooks.length ? null : chosen)}
            />
        </>
    );
}

/** A row that says which notebooks are chosen, and lets Pro change that. */
export function NotebookChoice({
    disabled,
    ...choice
}: ChoiceProps & { disabled?: boolean }): ReactNode {
    const { notebooks, selection, onChange } = choice;
    const isAllowed = useAllows()({ kind: 'selectiveBackup' });
    const summary = selection
        ? t('backup.some', { chosen: selection.length, total: notebooks.length })
        : t('backup.all');

    async function choose(): Promise<void> {
        if (!(await ensureAllowed({ kind: 'selectiveBackup' }))) return;
        const answer = await askInSheet<Selection>({
            title: t('backup.choose'),
            content: (done) => <Checklist {...choice} onChange={done} />,
        });
        if (answer !== undefined) onChange(answer);
    }

    return (
        <ValueRow
            icon={Library}
            label={t('backup.choose')}
            value={isAllowed ? summary : t('pro.badge')}
            disabled={disabled || notebooks.length === 0}
            onPress={() => void choose()}
        />
    );
}
