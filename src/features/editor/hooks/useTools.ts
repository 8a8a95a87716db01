import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { useCompose } from '@/features/compose';
import { usePlaybackTool } from '@/features/lecture';
import { useEraser, useInputRules } from '@/features/stylus';
import type { Nib } from '@/page/model/stroke';
import { useThemeName } from '@/theme';
import { PAGE_PALETTES } from '@/theme/pagePalette';
import { highlighterChoice, NIB_WIDTHS, penChoice } from '../stores/nibs';
import type { Session } from '../utils/Session';

/** Keeps the stage and the engine in step with the chosen tool, the theme and the settings. */
export function useTools(
    session: Session,
    keepsPdfColours: boolean,
): ReturnType<typeof useCompose> {
    const { document, engine, pickTool } = session;
    const tool = useStore(session.state, (state) => state.tool);
    const ruler = useStore(session.state, (state) => state.ruler);
    const turn = useStore(session.state, (state) => state.turn);
    const pen = penChoice.useValue();
    const highlighter = highlighterChoice.useValue();
    const palette = PAGE_PALETTES[useThemeName()];
    const rules = useInputRules();
    const eraser = useEraser();
    const playback = usePlaybackTool(document.noteId);
    const composeTool = tool === 'pen' || tool === 'highlighter' || tool === 'eraser' ? null : tool;
    const compose = useCompose({
        document,
        view: engine,
        tool: composeTool,
        colourToken: pen.colourToken,
        turn,
        pickTool,
    });
    const pageTool = playback ?? (tool === 'eraser' ? eraser : compose.pageTool);

    useLayoutEffect(
        () => engine.setLook({ palette, keepsPdfColours }),
        [engine, palette, keepsPdfColours],
    );
    useLayoutEffect(() => {
        const chosen: Nib =
            tool === 'highlighter'
                ? {
                      tool,
                      colourToken: highlighter.colourToken,
                      width: NIB_WIDTHS[tool][highlighter.width],
                  }
                : { tool: 'pen', colourToken: pen.colourToken, width: NIB_WIDTHS.pen[pen.width] };
        const reaches = { toolReach: pageTool?.reach ?? 0, eraserReach: eraser.reach ?? 0 };
        session.equip(
            { palette, rules, ruler, nib: pageTool ? null : chosen, ...reaches },
            pageTool,
            eraser,
        );
    }, [session, tool, pen, highlighter, palette, rules, ruler, pageTool, eraser]);

    return compose;
}
