import { useMemo } from 'react';
import { createEraser } from '@/page/tools/eraser';
import type { PageTool } from '@/page/tools/tool';
import { eraserSettings } from '../stores/stylusSettings';

/** The eraser as the user has set it up, for the toolbar's tool and the side button alike. */
export function useEraser(): PageTool {
    const settings = eraserSettings.useValue();
    return useMemo(() => createEraser(settings), [settings]);
}
