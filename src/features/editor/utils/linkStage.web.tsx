import type { StageEvent, StageSetup } from '@/page/stage/messages';
import { createStage } from '@/page/stage/stage';
import type { StageLink } from './types';
import { WebScreen } from './WebScreen.web';

const FILL = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    pointerEvents: 'none',
} as const;

/** A browser has one runtime. Events still wait their turn, as they do on a phone. */
export function linkStage(setup: StageSetup, hear: (event: StageEvent) => void): StageLink {
    const screen = new WebScreen();
    const stage = createStage(setup, screen.present, (event) => queueMicrotask(() => hear(event)));
    return {
        send: stage.obey,
        feed: stage.feed,
        Screen: () => <canvas ref={screen.attach} style={FILL} />,
    };
}
