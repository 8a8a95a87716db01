import type { ReactNode } from 'react';
import type { NoteDocument } from '@/page/model/NoteDocument';
import type { PageView } from '@/page/stage/pageView';
import type { PageTool } from '@/page/tools/tool';
import type { InkToken } from '@/theme/pagePalette';

export type ComposeTool = 'select' | 'textbox' | 'table' | 'shape' | 'keyboard';

// PENDING
export const useCompose = (_: {
    document: NoteDocument;
    view: PageView;
    tool: ComposeTool | null;
    colourToken: InkToken;
    pickTool(tool: ComposeTool): void;
}): { pageTool: PageTool | null; bar: ReactNode; overlay: ReactNode; addPhoto(): void } => ({
    pageTool: null,
    bar: null,
    overlay: null,
    addPhoto: () => undefined,
});
