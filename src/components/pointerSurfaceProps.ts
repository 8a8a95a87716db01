import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { PointerSample } from '@/page/input/pointer';

/** A turn of the wheel or a trackpad gesture at `x, y`. Positive `dy` scrolls down. */
export interface Wheel {
    readonly dx: number;
    readonly dy: number;
    /** Ctrl or Command is held, which is also how a trackpad pinch arrives. */
    readonly zoom: boolean;
    readonly x: number;
    readonly y: number;
}

export interface PointerSurfaceProps {
    /** A worklet, called on the UI runtime. Keep it the same between renders. */
    readonly onSamples: (samples: PointerSample[]) => void;
    /** Only browsers have a wheel. */
    readonly onWheel?: (wheel: Wheel) => void;
    readonly style?: StyleProp<ViewStyle>;
    readonly testID?: string;
    /** For display only: the surface takes every pointer that lands on them. */
    readonly children?: ReactNode;
}
