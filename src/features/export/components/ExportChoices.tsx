import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import Folder from 'lucide-react-native/icons/folder';
import Notebook from 'lucide-react-native/icons/notebook';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { ActionButton, Block, Captioned, Label, MenuRow, openSheet } from '@/components';
import { ensureAllowed, useAllows } from '@/features/pro';
import { t } from '@/i18n';
import type { ItemRef } from '@/services/database/place';
import { EXPORT_FORMATS, type ExportFormat } from '../utils/formats';
import { notebookOf } from '../utils/notebookOf';
import { runExport } from './runExport';

const SCOPE_ICONS = { note: FileText, section: Folder, notebook: Notebook };
const FORMAT_ICONS = { pdf: Files, zip: FileArchive };
const MANY_NOTES = { kind: 'notebookExport' } as const;

function ExportChoices({ item, close }: { item: ItemRef; close(): void }): ReactNode {
    const proNote = useAllows()(MANY_NOTES) ? undefined : t('export.pro');
    const [scope, setScope] = useState(item.kind);
    const [chosenFormat, setFormat] = useState<ExportFormat>('pdf');
    const format = scope === 'note' ? 'pdf' : chosenFormat;

    async function start(): Promise<void> {
        if (scope !== 'note' && !(await ensureAllowed(MANY_NOTES))) return;
        close();
        await runExport(scope === item.kind ? item : await notebookOf(item), format);
    }

    return (
        <Block gap="m">
            <Captioned caption={t('export.scopeCaption')}>
                {[...new Set([item.kind, 'notebook'] as const)].map((kind) => (
                    <MenuRow
                        key={kind}
                        icon={SCOPE_ICONS[kind]}
                        label={t(`export.scope.${kind}`)}
                        note={kind === 'note' ? undefined : proNote}
                        selected={kind === scope}
                        onPress={() => setScope(kind)}
                    />
                ))}
            </Captioned>
            {scope !== 'note' && (
                <Captioned caption={t('export.formatCaption')}>
                    {EXPORT_FORMATS.map((each) => (
                        <MenuRow
                            key={each}
                            icon={FORMAT_ICONS[each]}
                            label={t(`export.format.${each}`)}
                            selected={each === format}
                            onPress={() => setFormat(each)}
                        />
                    ))}
                </Captioned>
            )}
            <Label variant="detail" textAlign="center">
                {t('export.themeHint')}
            </Label>
            <ActionButton icon={Share} label={t(`export.action.${format}`)} onPress={start} />
        </Block>
    );
}

export function openExportSheet(item: ItemRef): void {
    openSheet({
        title: t('export.title'),
        content: (close) => <ExportChoices item={item} close={close} />,
    });
}
