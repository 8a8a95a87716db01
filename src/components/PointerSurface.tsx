import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
    Gesture,
    GestureDetector,
    State,
    type SimultaneousGesture,
} from 'react-native-gesture-handler';
import { samplesOfHover, samplesOfTouches } from '@/page/input/phoneSamples';
import type { PointerSurfaceProps } from './pointerSurfaceProps';

function everyPointer(onSamples: PointerSurfaceProps['onSamples']): SimultaneousGesture {
    const contacts = Gesture.Manual()
        .onTouchesDown((event, gesture) => {
            'worklet';
            onSamples(samplesOfTouches(event, 'down', performance.now()));
            if (event.state !== State.ACTIVE) gesture.activate();
        })
        .onTouchesMove((event) => {
            'worklet';
            onSamples(samplesOfTouches(event, 'move', performance.now()));
        })
        .onTouchesUp((event, gesture) => {
            'worklet';
            onSamples(samplesOfTouches(event, 'up', performance.now()));
            if (event.changedTouches.length >= event.allTouches.length) gesture.end();
        })
        // The gesture is already ending here. Ending it again would re-enter Android's handler.
        .onTouchesCancelled((event) => {
            'worklet';
            onSamples(samplesOfTouches(event, 'cancel', performance.now()));
        });

    const hover = Gesture.Hover()
        // On Android a hover would outlive the contact, and report later touches as hovering.
        .onTouchesDown((_, gesture) => {
            'worklet';
            gesture.fail();
        })
        .onUpdate((event) => {
            'worklet';
            onSamples(samplesOfHover(event, 'hover', performance.now()));
        })
        .onFinalize((event) => {
            'worklet';
            onSamples(samplesOfHover(event, 'leave', performance.now()));
        });

    return Gesture.Simultaneous(contacts, hover);
}

/** A view that reports every pen, finger and mouse on or above it. */
export function PointerSurface({
    onSamples,
    style,
    testID,
    children,
}: PointerSurfaceProps): ReactElement {
    const gesture = useMemo(() => everyPointer(onSamples), [onSamples]);
    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={style} testID={testID}>
                {children}
            </View>
        </GestureDetector>
    );
}
