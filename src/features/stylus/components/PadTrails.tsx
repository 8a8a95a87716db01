import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { useColours } from '@/theme';
import type { Trail } from '../utils/TraceRecorder';

/** Writing as a thin line, and erasing as a broad pale one. */
export function PadTrails({ trails }: { trails: readonly Trail[] }): ReactNode {
    const colours = useColours();
    return (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            {trails.map(({ erase, points }, i) => (
                <Polyline
                    key={i}
                    points={points}
                    fill="none"
                    stroke={erase ? colours.danger : colours.text}
                    strokeOpacity={erase ? 0.25 : 1}
                    strokeWidth={erase ? 20 : 2}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            ))}
        </Svg>
    );
}
