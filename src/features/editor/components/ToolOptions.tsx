import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { BarDivider, Block, reportIfUnsaved, SizeButtons } from '@/components';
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

const SAMPLE_HEIGHTS = { fine: 2, medium: 4, broad: 8 } as const;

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
            {withWidths && (
                <>
                    <BarDivider />
                    <SizeButtons
                        sizes={WIDTH_NAMES}
                        value={nib.width}
                        onChange={(width) => change({ width })}
                        labelOf={(width) => t(`editor.widths.${width}`)}
                        sampleOf={(width) => (
                            <Block
                                width={20}
                                height={SAMPLE_HEIGHTS[width]}
                                borderRadius="pill"
                                backgroundColor="text"
                            />
                        )}
                    />
                </>
            )}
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
    const drawsInInk = tool === 'textbox' || tool === 'table' || tool === 'shape';
    return (
        <ToolRow key={tool}>
            {composeBar}
            {drawsInInk && (
                <>
                    <BarDivider />
                    <NibOptions choice={penChoice} tokens={INK_TOKENS} />
                </>
            )}
            {tool === 'pen' && <NibOptions choice={penChoice} tokens={INK_TOKENS} withWidths />}
            {tool === 'highlighter' && (
                <NibOptions choice={highlighterChoice} tokens={HIGHLIGHT_TOKENS} withWidths />
            )}
            {tool === 'highlighter' && hasPrint && (
                <>
                    <BarDivider />
                    <SnapToTextSwitch />
                </>
            )}
            {tool === 'eraser' && <EraserOptions />}
            <BarDivider />
            <FingerDrawButton />
        </ToolRow>
    );
}
