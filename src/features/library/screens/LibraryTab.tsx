import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactNode } from 'react';
import { Block, Loaded, Notice, Panel, TabFrame, useStored } from '@/components';
import { t } from '@/i18n';
import { isNotebook, type Folder } from '@/services/database/folder';
import { readOutline } from '@/services/database/tree';
import { CardGrid } from '../components/CardGrid';
import { FolderRow } from '../components/FolderCard';
import { startNewNotebook } from '../components/NotebookSheet';
import { ExpandButton, indentOf } from '../components/Twigs';
import { useExpanded } from '../hooks/useExpanded';
import { splitByNotebook, visibleTwigs } from '../utils/outline';

function summaryOf(outline: readonly Folder[]): string {
    const notebooks = outline.filter(isNotebook);
    const notes = notebooks.reduce((sum, notebook) => sum + notebook.noteCount, 0);
    const counts = t('library.notebooks', { count: notebooks.length });
    return notes > 0 ? `${counts} · ${t('library.notes', { count: notes })}` : counts;
}

function Shelf({ outline }: { outline: readonly Folder[] }): ReactNode {
    const [expanded, toggle] = useExpanded();
    const notebooks = splitByNotebook(visibleTwigs(outline, expanded));
    return (
        <CardGrid
            items={notebooks}
            keyOf={(twigs) => twigs[0]!.folder.id}
            card={(twigs, index) => (
                <Panel>
                    {twigs.map((twig, line) => (
                        <Block
                            key={twig.folder.id}
                            borderTopWidth={line > 0 ? 1 : 0}
                            borderColor="hairline"
                            style={indentOf(twig)}
                        >
                            <FolderRow
                                folder={twig.folder}
                                rank={line === 0 ? { index, count: notebooks.length } : undefined}
                            >
                                <ExpandButton twig={twig} onToggle={toggle} />
                            </FolderRow>
                        </Block>
                    ))}
                </Panel>
            )}
            empty={
                <Notice
                    icon={LibraryBig}
                    title={t('library.emptyTitle')}
                    message={t('library.emptyMessage')}
                />
            }
            add={{ label: t('library.newNotebook'), onPress: startNewNotebook }}
        />
    );
}

export function LibraryTab(): ReactNode {
    const query = useStored(['outline'], readOutline);
    return (
        <TabFrame
            title={t('library.title')}
            subtitle={query.data ? summaryOf(query.data) : t('common.loading')}
            scroll={false}
        >
            <Loaded query={query}>{(outline) => <Shelf outline={outline} />}</Loaded>
        </TabFrame>
    );
}
