import type { ComponentType } from 'react';
import type { PointerSample } from '@/page/input/pointer';
import type { StageCommand } from '@/page/stage/messages';

/** The JS runtime's hold on a stage. */
export interface StageLink {
    send(command: StageCommand): void;
    /** A worklet. */
    readonly feed: (samples: PointerSample[]) => void;
    /** Fills its parent with the stage's frames. */
    readonly Screen: ComponentType;
}
