import { useCallback, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { PointerSurface } from '@/components/PointerSurface';
import type { Wheel } from '@/components/pointerSurfaceProps';
import type { Session } from '../utils/Session';

const ZOOM_PER_WHEEL_UNIT = 0.01;
const MOST_WHEEL_ZOOM = 30;

export function PageCanvas({ session: { engine, stage } }: { session: Session }): ReactNode {
    const turnWheel = useCallback(
        ({ dx, dy, zoom, x, y }: Wheel) => {
            const turn = Math.sign(dy) * Math.min(Math.abs(dy), MOST_WHEEL_ZOOM);
            const move = zoom
                ? { dx: 0, dy: 0, factor: Math.exp(-turn * ZOOM_PER_WHEEL_UNIT) }
                : { dx: -dx, dy: -dy, factor: 1 };
            stage.send({ type: 'move', x, y, ...move });
        },
        [stage],
    );
    return (
        <View
            style={StyleSheet.absoluteFill}
            onLayout={({ nativeEvent: { layout } }) =>
                engine.resize({ width: layout.width, height: layout.height }, PixelRatio.get())
            }
        >
            <PointerSurface
                testID="page-canvas"
                style={StyleSheet.absoluteFill}
                onSamples={stage.feed}
                onWheel={turnWheel}
            >
                <stage.Screen />
            </PointerSurface>
        </View>
    );
}
