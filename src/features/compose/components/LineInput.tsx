import type { ReactNode } from 'react';
import { showFailure } from '@/components';
import { t } from '@/i18n';
import type { PageView } from '@/page/stage/pageView';
import type { CaretPlace, Direction } from '@/page/text/Caret';
import { PASTE_LIMIT } from '@/page/text/plainText';
import type { Typist } from '@/page/text/Typist';
import { PageInput } from './PageInput';

interface LineInputProps {
    view: PageView;
    typist: Typist;
    place: CaretPlace;
}

const ARROWS: Partial<Record<string, Direction>> = {
    ArrowLeft: 'left',
    ArrowRight: 'right',
    ArrowUp: 'up',
    ArrowDown: 'down',
};

/** One input serves every line in turn, so that the keyboard stays up between them. */
export function LineInput({ view, typist, place }: LineInputProps): ReactNode {
    const { line } = place.placed;

    function onKey(key: string, offset: number): boolean {
        typist.caret.follow(offset);
        const direction = ARROWS[key];
        if (direction) return typist.caret.cross(direction);
        if (key === 'Backspace' && offset === 0) typist.joinAbove();
        else if (key === 'Delete' && offset === line.text.length) typist.joinBelow();
        else return false;
        return true;
    }

    return (
        <PageInput
            view={view}
            fonts={place.fonts}
            pageId={line.pageId}
            id={line.id}
            block={place.placed}
            colourToken={line.colourToken}
            label={t('compose.line')}
            offset={place.offset}
            jump={place.jumps}
            onChangeText={(text) => {
                if (!typist.type(text)) showFailure(t('compose.pasteTooLong', PASTE_LIMIT));
            }}
            onKey={onKey}
            onCaretMove={(offset) => typist.caret.follow(offset)}
        />
    );
}
