import { useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import type { NoteDocument } from '@/page/model/NoteDocument';
import type { Page } from '@/page/model/page';
import type { PageView } from '@/page/stage/pageView';
import { Typist } from '@/page/text/Typist';
import { arrangeTool } from '@/page/tools/arrange';
import { tapTool } from '@/page/tools/drag';
import { Selection } from '@/page/tools/Selection';
import { shapeTool } from '@/page/tools/shape';
import type { PageTool } from '@/page/tools/tool';
import { bundledFonts } from '@/services/fonts';
import { keepingOpen } from '@/services/pages';
import type { InkToken } from '@/theme/pagePalette';
import { ComposeOverlay } from '../components/ComposeOverlay';
import { FormatBar } from '../components/FormatBar';
import { SelectionBar } from '../components/SelectionBar';
import { ShapeBar } from '../components/ShapeBar';
import { askForPhoto } from '../utils/askForPhoto';
import { reportTextFailure } from '../utils/reportTextFailure';
import { useShapeKind } from './useShapeKind';

export type ComposeTool = 'select' | 'textbox' | 'table' | 'shape' | 'keyboard';

interface ComposeOptions {
    document: NoteDocument;
    view: PageView;
    tool: ComposeTool | null;
    colourToken: InkToken;
    /** The last time that the student turned to a page by name, which the caret follows. */
    turn?: { readonly page: Page } | null;
    pickTool(tool: ComposeTool): void;
}

interface Compose {
    /** Takes the contacts on the page. */
    pageTool: PageTool | null;
    /** The tool's options. */
    bar: ReactNode;
    /** Text inputs and handles, to be laid over the drawing area. */
    overlay: ReactNode;
    addPhoto(): void;
}

/** Everything on a page that isn't handwriting. A keystroke or drag doesn't re-render the caller. */
export function useCompose({
    document,
    view,
    tool,
    colourToken,
    turn,
    pickTool,
}: ComposeOptions): Compose {
    const typist = useMemo(() => new Typist(document, bundledFonts, reportTextFailure), [document]);
    const selection = useMemo(() => new Selection(document, bundledFonts), [document]);
    const shapeKind = useShapeKind();

    const enterTool = useEffectEvent(() => {
        if (tool !== 'select') selection.clear();
        if (tool === 'keyboard') typist.caret.moveToEnd(view.focus().page).catch(reportTextFailure);
        else typist.caret.hide();
    });
    const followTurn = useEffectEvent(() => {
        if (turn && tool === 'keyboard') typist.caret.moveToEnd(turn.page).catch(reportTextFailure);
    });
    // Loaded ahead of need, so that the first key after choosing a tool isn't lost.
    // A failure is reported when the fonts are needed, and not to someone who only writes by hand.
    useEffect(() => void bundledFonts.load('').catch(() => undefined), []);
    useEffect(() => enterTool(), [tool, document]);
    useEffect(() => followTurn(), [turn]);
    useEffect(() => () => selection.clear(), [selection]);
    useEffect(() => selection.recolour(colourToken), [selection, colourToken]);

    const parts = useMemo((): Pick<Compose, 'pageTool' | 'bar'> => {
        switch (tool) {
            case null:
                return { pageTool: null, bar: null };
            case 'keyboard':
                return {
                    pageTool: tapTool(({ page, at }) =>
                        typist.caret.moveTo(page, at).catch(reportTextFailure),
                    ),
                    bar: <FormatBar typist={typist} />,
                };
            case 'shape':
                return { pageTool: shapeTool(shapeKind, colourToken), bar: <ShapeBar /> };
            default:
                return {
                    pageTool: arrangeTool(
                        selection,
                        tool === 'select' ? undefined : { type: tool, colourToken },
                    ),
                    bar: <SelectionBar selection={selection} tool={tool} />,
                };
        }
    }, [tool, typist, selection, shapeKind, colourToken]);

    async function addPhoto(): Promise<void> {
        const photo = await askForPhoto(document, view);
        if (!photo) return;
        pickTool('select');
        selection.add(photo);
    }

    const overlay = <ComposeOverlay view={view} typist={typist} selection={selection} />;
    return { ...parts, overlay, addPhoto: () => void keepingOpen(document, addPhoto) };
}
