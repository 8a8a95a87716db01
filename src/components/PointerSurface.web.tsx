import { useEffect, useRef, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { BROWSER_PHASES, samplesOfPointerEvent } from '@/page/input/browserSamples';
import type { PointerSurfaceProps } from './pointerSurfaceProps';

const NO_BROWSER_GESTURES = { touchAction: 'none', userSelect: 'none' } as ViewStyle;
const POINTER_EVENTS = Object.keys(BROWSER_PHASES) as (keyof typeof BROWSER_PHASES)[];
/** Reading the layout is slow, so a run of events shares one reading. */
const RUN_GAP_MS = 250;

/** A view that reports every pen, finger and mouse on or above it. */
export function PointerSurface({
    onSamples,
    onWheel,
    style,
    testID,
    children,
}: PointerSurfaceProps): ReactElement {
    const view = useRef<View>(null);

    useEffect(() => {
        const surface = view.current as unknown as HTMLElement;
        const listening = new AbortController();
        const options = { signal: listening.signal, passive: false };
        let corner = { x: 0, y: 0 };
        let lastEventTime = -Infinity;

        const locate = ({ type, timeStamp }: Event): void => {
            if (type === 'pointerdown' || timeStamp - lastEventTime > RUN_GAP_MS) {
                corner = surface.getBoundingClientRect();
            }
            lastEventTime = timeStamp;
        };

        const report = (event: PointerEvent): void => {
            locate(event);
            onSamples(samplesOfPointerEvent(event, corner));
            // Only a pointer that the browser itself knows can be captured.
            if (event.type === 'pointerdown' && event.isTrusted) {
                surface.setPointerCapture(event.pointerId);
            }
        };

        const reportWheel = (event: WheelEvent): void => {
            event.preventDefault();
            locate(event);
            onWheel?.({
                dx: event.deltaX,
                dy: event.deltaY,
                zoom: event.ctrlKey || event.metaKey,
                x: event.clientX - corner.x,
                y: event.clientY - corner.y,
            });
        };

        for (const type of POINTER_EVENTS) surface.addEventListener(type, report, options);
        surface.addEventListener('wheel', reportWheel, options);
        surface.addEventListener('contextmenu', (event) => event.preventDefault(), options);
        return () => listening.abort();
    }, [onSamples, onWheel]);

    return (
        <View ref={view} style={[NO_BROWSER_GESTURES, style]} testID={testID}>
            {children}
        </View>
    );
}
