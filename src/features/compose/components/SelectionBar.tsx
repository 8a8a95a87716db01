import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Block, Chip, IconButton, Label, showFailure } from '@/components';
import { Swatches } from '@/components/Swatches';
import { t } from '@/i18n';
import { isWorded } from '@/page/text/cells';
import type { Selection } from '@/page/tools/Selection';
import { canChange, TABLE_CHANGES } from '@/page/tools/tableEdits';
import { INK_TOKENS } from '@/theme/pagePalette';

interface SelectionBarProps {
    selection: Selection;
    tool: 'select' | 'textbox' | 'table';
}

const TABLE_ICONS = { addRow: Plus, removeRow: Minus, addColumn: Plus, removeColumn: Minus };

/** What can be done to the selected element, or else how to select or make one. */
export function SelectionBar({ selection, tool }: SelectionBarProps): ReactNode {
    const selected = useStore(selection.store);
    if (!selected) {
        return (
            <Block justifyContent="center" paddingHorizontal="s">
                <Label variant="detail" numberOfLines={1}>
                    {t(`compose.hints.${tool}`)}
                </Label>
            </Block>
        );
    }
    const { element, cell } = selected;
    return (
        <Block flexDirection="row" alignItems="center" gap="xs">
            <IconButton
                icon={Trash}
                colour="danger"
                label={t(`compose.remove.${element.type}`)}
                onPress={() => selection.remove()}
            />
            {isWorded(element) && !cell && (
                <IconButton
                    icon={Pencil}
                    label={t('compose.editText')}
                    onPress={() => selection.typeInNextCell()}
                />
            )}
            {element.type === 'table' &&
                TABLE_CHANGES.map((change) => (
                    <Chip
                        key={change}
                        icon={TABLE_ICONS[change]}
                        label={t(`compose.table.${change}`)}
                        disabled={!canChange(element.payload.cells, change)}
                        onPress={() => {
                            if (!selection.changeTable(change)) showFailure(t('compose.tableFull'));
                        }}
                    />
                ))}
            {tool === 'select' && element.type !== 'image' && (
                <Swatches
                    tokens={INK_TOKENS}
                    value={element.payload.colourToken}
                    onChange={(token) => selection.recolour(token)}
                />
            )}
        </Block>
    );
}
