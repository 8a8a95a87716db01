import type { ReactNode } from 'react';
import { Block, Label, Loaded, openSheet, Tappable, useStored } from '@/components';
import { t } from '@/i18n';
import type { Folder } from '@/services/database/folder';
import type { ItemRef } from '@/services/database/place';
import { branchOf, readOutline, trailTo } from '@/services/database/tree';
import { useExpanded } from '../hooks/useExpanded';
import { moveItem } from '../utils/moves';
import { visibleTwigs } from '../utils/outline';
import { FolderPicture } from './FolderPicture';
import { ExpandButton, indentOf } from './Twigs';

type Movable = ItemRef & Pick<Folder, 'name' | 'parentId'>;

interface TargetsProps {
    item: Movable;
    onChoose(target: Folder): void;
}

function Targets({ item, outline, onChoose }: TargetsProps & { outline: Folder[] }): ReactNode {
    // It opens down to where the item is now, since most moves are to somewhere near.
    const [expanded, toggle] = useExpanded(
        trailTo(outline, item.parentId).map((folder) => folder.id),
    );
    const itself = new Set(branchOf(outline, item.id));
    const targets = outline.filter((folder) => !itself.has(folder));

    if (targets.every((folder) => folder.id === item.parentId)) {
        return <Hint>{t('library.nowhereToMove')}</Hint>;
    }
    return (
        <>
            {item.kind === 'notebook' && <Hint>{t('library.becomesSection')}</Hint>}
            {visibleTwigs(targets, expanded).map((twig) => (
                <Block
                    key={twig.folder.id}
                    flexDirection="row"
                    alignItems="center"
                    borderRadius="l"
                    backgroundColor="recessed"
                    style={indentOf(twig)}
                >
                    <Tappable
                        label={t('library.moveTo', { name: twig.folder.name })}
                        disabled={twig.folder.id === item.parentId}
                        flex={1}
                        flexDirection="row"
                        alignItems="center"
                        gap="sm"
                        padding="sm"
                        onPress={() => onChoose(twig.folder)}
                    >
                        <FolderPicture folder={twig.folder} height={26} />
                        <Label variant="strong" numberOfLines={2} flex={1}>
                            {twig.folder.name}
                        </Label>
                    </Tappable>
                    <ExpandButton twig={twig} onToggle={toggle} />
                </Block>
            ))}
        </>
    );
}

function Hint({ children }: { children: string }): ReactNode {
    return (
        <Label color="quiet" textAlign="center" marginBottom="s">
            {children}
        </Label>
    );
}

function MoveChoice(props: TargetsProps): ReactNode {
    const query = useStored(['outline'], readOutline);
    return <Loaded query={query}>{(outline) => <Targets {...props} outline={outline} />}</Loaded>;
}

export function openMoveSheet(item: Movable): void {
    openSheet({
        title: t('library.moveTitle', { name: item.name }),
        content: (close) => (
            <MoveChoice
                item={item}
                onChoose={(target) => {
                    close();
                    void moveItem(item, target);
                }}
            />
        ),
    });
}
