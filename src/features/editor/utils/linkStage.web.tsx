import type { StageEvent, StageSetup } from '@/page/stage/messages';
import { createStage } from '@/page/stage/stage';
import type { StageLink } from './types';
import { WebScreen } from './WebScreen.web';

// Starting WebGL costs more than opening most notes, so each note passes its screen on.
const spareScreens: WebScreen[] = [];
const READING_MS = 200;

function keepSpare(screen: WebScreen): void {
    screen.standBy();
    spareScreens.push(screen);
}

/** Starts the first screen once the next frame has shown, while the student is still reading it. */
export function prepareStage(): void {
    requestAnimationFrame(() => setTimeout(() => keepSpare(new WebScreen()), READING_MS));
}

/** A browser has one runtime. Events still wait their turn, as they do on a phone. */
export function linkStage(setup: StageSetup, hear: (event: StageEvent) => void): StageLink {
    const screen = spareScreens.pop() ?? new WebScreen();
    const stage = createStage(setup, screen.present, (event) => queueMicrotask(() => hear(event)));
    return {
        send: (command) => {
            stage.obey(command);
            if (command.type === 'close') keepSpare(screen);
        },
        feed: stage.feed,
        Screen: () => <div ref={screen.attach} />,
    };
}
