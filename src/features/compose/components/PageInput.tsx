import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { TextInput, type TextInputKeyPressEvent } from 'react-native';
import type { PageView } from '@/page/stage/pageView';
import { TYPE_STYLES, type Fonts } from '@/page/text/fonts';
import { caretAt, type TextBlock } from '@/page/text/paragraph';
import type { InkToken } from '@/theme/pagePalette';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { usePlacement } from '../hooks/usePlacement';
import { inputQuirks } from '../utils/inputQuirks';

interface PageInputProps {
    view: PageView;
    fonts: Fonts;
    pageId: string;
    /** The line or cell that the input stands in for. */
    id: string;
    block: TextBlock;
    colourToken: InkToken;
    label: string;
    /** The input takes the focus, with its caret at `offset`, whenever `jump` changes. */
    offset: number;
    jump: unknown;
    onChangeText(text: string): void;
    /** Hears keys pressed with nothing selected. True if the input should do nothing more. */
    onKey?(key: string, offset: number): boolean;
    onCaretMove?(offset: number): void;
}

const TEXT_ALIGN = { left: 'left', centre: 'center', right: 'right' } as const;

/** The platform's text input, set exactly over text on a page and kept above the keyboard. */
export function PageInput(props: PageInputProps): ReactNode {
    const { view, pageId, id, block, offset, jump } = props;
    const { family, size, rowHeight } = TYPE_STYLES[block.style];
    const input = useRef<TextInput>(null);
    const range = useRef({ start: offset, end: offset });
    const changedAt = useRef(0);
    const placement = usePlacement(view, pageId);
    const covered = useKeyboardHeight();

    const reveal = useEffectEvent(() => {
        if (!input.current) return;
        const { end } = inputQuirks.selectionOf(input.current, range.current);
        const caret = caretAt(props.fonts, block, end);
        const [x, y] = [block.x + caret.x, block.y + caret.y];
        const reach = 1.5 * rowHeight;
        view.reveal(
            pageId,
            { left: x - reach, top: y - reach, right: x + reach, bottom: y + reach },
            covered,
        );
    });
    const takeFocus = useEffectEvent(() => {
        range.current = { start: offset, end: offset };
        if (input.current) inputQuirks.focusAt(input.current, offset);
    });

    const isShown = placement !== undefined;
    useLayoutEffect(() => takeFocus(), [jump, isShown]);
    useLayoutEffect(() => view.conceal([id]), [view, id]);
    useLayoutEffect(() => () => view.conceal([]), [view]);
    useEffect(() => inputQuirks.holdFocus?.(input), []);
    useEffect(() => reveal(), [jump, offset, pageId, block.text, block.y, covered]);

    function onKeyPress(event: TextInputKeyPressEvent): void {
        const { start, end } = inputQuirks.selectionOf(input.current!, range.current);
        if (start !== end || Date.now() - changedAt.current < inputQuirks.keyLag) return;
        if (props.onKey?.(event.nativeEvent.key, start)) event.preventDefault();
    }

    if (!placement) return null;
    const { zoom } = placement;
    const colour = view.inkAt(pageId, props.colourToken, block);
    return (
        <TextInput
            ref={input}
            aria-label={props.label}
            value={block.text}
            multiline
            scrollEnabled={false}
            allowFontScaling={false}
            disableFullscreenUI
            autoComplete="off"
            textBreakStrategy="simple"
            cursorColor={colour}
            onChangeText={(text) => {
                changedAt.current = Date.now();
                props.onChangeText(text);
            }}
            onKeyPress={onKeyPress}
            onSelectionChange={({ nativeEvent }) => {
                range.current = nativeEvent.selection;
                props.onCaretMove?.(nativeEvent.selection.end);
            }}
            style={{
                position: 'absolute',
                left: placement.x + block.x * zoom,
                top: placement.y + block.y * zoom,
                width: block.width * zoom,
                height: block.height * zoom,
                padding: 0,
                color: colour,
                fontSize: size * zoom,
                lineHeight: rowHeight * zoom,
                textAlign: TEXT_ALIGN[block.align],
                ...inputQuirks.style(family),
            }}
        />
    );
}
