import { Skia, SkiaPictureView, type ISkiaViewApi } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { boundsOfSize, rectOf } from '@/page/model/geometry';
import type { Present, StageEvent, StageSetup } from '@/page/stage/messages';
import { createStage, type Stage } from '@/page/stage/stage';
import type { StageLink } from './types';

// Skia installs this, and its own canvas hands pictures over the same way.
declare const globalThis: { SkiaViewApi: ISkiaViewApi };

/** Starts a stage on the UI runtime. Each frame is a whole picture, which the GPU replays. */
export function linkStage(setup: StageSetup, hear: (event: StageEvent) => void): StageLink {
    const views = globalThis.SkiaViewApi;
    const stage = makeMutable<Stage | null>(null);
    const viewId = makeMutable<number | null>(null);

    scheduleOnUI(() => {
        'worklet';
        const recorder = Skia.PictureRecorder();
        const present: Present = (screen, _damage, paint) => {
            if (viewId.value === null) return;
            const whole = boundsOfSize(screen);
            paint(recorder.beginRecording(rectOf(whole)), whole);
            const picture = recorder.finishRecordingAsPicture();
            views.setJsiProperty(viewId.value, 'picture', picture);
            picture.dispose();
        };
        stage.value = createStage(setup, present, (event) => scheduleOnRN(hear, event));
    });

    const attach = (view: SkiaPictureView | null): void => viewId.set(view?.nativeId ?? null);
    return {
        send: (command) =>
            scheduleOnUI(() => {
                'worklet';
                stage.value?.obey(command);
                // The stage and `hear` hold each other across two runtimes, which neither collects.
                if (command.type === 'close') stage.value = null;
            }),
        feed: (samples) => {
            'worklet';
            stage.value?.feed(samples);
        },
        Screen: () => (
            <SkiaPictureView ref={attach} style={StyleSheet.absoluteFill} pointerEvents="none" />
        ),
    };
}

/** Skia's views on a phone share a GPU context that needs no starting. */
export function prepareStage(): void {}
