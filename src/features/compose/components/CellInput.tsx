import type { ReactNode } from 'react';
import { showFailure } from '@/components';
import { t } from '@/i18n';
import type { PageView } from '@/page/stage/pageView';
import { cellId, isWorded, placeCells } from '@/page/text/cells';
import type { Selected, Selection } from '@/page/tools/Selection';
import { reportTextFailure } from '../utils/reportTextFailure';
import { PageInput } from './PageInput';

interface CellInputProps {
    view: PageView;
    selection: Selection;
    selected: Selected;
}

/** The input over the text box or table cell that is being typed in, if one is. */
export function CellInput({ view, selection, selected }: CellInputProps): ReactNode {
    const { element, cell } = selected;
    const { fonts } = selection;
    if (!cell || !fonts || !isWorded(element)) return null;
    const { row, column } = cell;
    const block = placeCells(fonts, element).find((c) => c.row === row && c.column === column)!;
    const label =
        element.type === 'table'
            ? t('compose.cell', { row: row + 1, column: column + 1 })
            : t('compose.textBox');
    return (
        <PageInput
            view={view}
            fonts={fonts}
            pageId={element.pageId}
            id={cellId(element, cell)}
            block={block}
            colourToken={element.payload.colourToken}
            label={label}
            offset={cell.offset}
            jump={cell}
            onChangeText={(text) => {
                if (selection.type(text)) selection.refit().catch(reportTextFailure);
                else showFailure(t('compose.noRoom'));
            }}
            onKey={(key) => key === 'Tab' && selection.typeInNextCell()}
        />
    );
}
