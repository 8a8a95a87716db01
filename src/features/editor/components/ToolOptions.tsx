import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { BarDivider, Block, reportIfUnsaved, Tappable } from '@/components';
import { Swatches } from '@/components/Swatches';
import { SnapToTextSwitch } from '@/features/pdf';
import { EraserOptions, FingerDrawButton } from '@/features/stylus';
import { t } from '@/i18n';
import type { Setting } from '@/services/database/settings';
import { HIGHLIGHT_TOKENS, INK_TOKENS, type ColourToken } from '@/theme/pagePalette';
import { usePages } from '../hooks/usePages';
import { highlighterChoice, penChoice, WIDTH_NAMES, type WidthName } from '../stores/nibs';
import type { Session } from '../utils/Session';
import { ToolRow } from './ToolRow';

interface NibOptionsProps<Token> {
    choice: Setting<{ colourToken: Token; width: WidthName }>;
    tokens: readonly Token[];
    withWidths?: boolean;
}

function NibOptions<Token extends ColourToken>({
    choice,
    tokens,
    withWidths,
}: NibOptionsProps<Token>): ReactNode {
    const nib = choice.useValue();
    const change = (part: Partial<typeof nib>): void =>
        void reportIfUnsaved(choice.set({ ...nib, ...part }));
    return (
        <>
            <Swatches
                tokens={tokens}
                value={nib.colourToken}
                onChange={(colourToken) => change({ colourToken })}
            />
            <BarDivider />
            {withWidths &&
                WIDTH_NAMES.map((width, rank) => (
                    <Tappable
                        key={width}
                        label={t(`editor.widths.${width}`)}
                        selected={width === nib.width}
                        alignItems="center"
                        justifyContent="center"
                        borderRadius="l"
                        backgroundColor={width === nib.width ? 'recessed' : 'clear'}
                        onPress={() => change({ width })}
                    >
                        <Block
                            width={20}
                            height={2 * 2 ** rank}
                            borderRadius="pill"
                            backgroundColor="text"
                        />
                    </Tappable>
                ))}
        </>
    );
}

/** The row under the tools, with the chosen tool's options. */
export function ToolOptions({
    session,
    composeBar,
}: {
    session: Session;
    composeBar: ReactNode;
}): ReactNode {
    const tool = useStore(session.state, (state) => state.tool);
    const hasPrint = usePages(session).pages.some((page) => page.pdfPageRef);
    const takesInk = tool === 'pen' || tool === 'textbox' || tool === 'table' || tool === 'shape';
    return (
        <ToolRow key={tool}>
            {takesInk && (
                <NibOptions choice={penChoice} tokens={INK_TOKENS} withWidths={tool === 'pen'} />
            )}
            {tool === 'highlighter' && (
                <NibOptions choice={highlighterChoice} tokens={HIGHLIGHT_TOKENS} withWidths />
            )}
            {tool === 'highlighter' && hasPrint && <SnapToTextSwitch />}
            {tool === 'eraser' && <EraserOptions />}
            {composeBar}
            <BarDivider />
            <FingerDrawButton />
        </ToolRow>
    );
}
