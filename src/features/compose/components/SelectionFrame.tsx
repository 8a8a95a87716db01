import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { svgPath } from '@/components/svgPath';
import type { PageElement } from '@/page/model/element';
import type { Point } from '@/page/model/geometry';
import { shapeOutline } from '@/page/model/shapes';
import type { PageView } from '@/page/stage/pageView';
import { handlesOf, isLine } from '@/page/tools/frames';
import { useColours } from '@/theme';
import { usePlacement } from '../hooks/usePlacement';

const HANDLE_RADIUS = 6;

/** Marks the selected element and its handles. The page tool, not this, takes the touches. */
export function SelectionFrame({
    view,
    element,
}: {
    view: PageView;
    element: PageElement;
}): ReactNode {
    const placement = usePlacement(view, element.pageId);
    const { accent, card } = useColours();
    if (!placement) return null;

    const onScreen = ({ x, y }: Point): Point => ({
        x: placement.x + x * placement.zoom,
        y: placement.y + y * placement.zoom,
    });
    const border = isLine(element) ? [] : shapeOutline('rectangle', element.frame);
    return (
        <View testID="selection-frame" style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
            <Svg width="100%" height="100%">
                <G stroke={accent} strokeWidth={1.5}>
                    <Path
                        d={svgPath(border.map((side) => side.map(onScreen)))}
                        fill="none"
                        strokeDasharray="5 4"
                    />
                    {handlesOf(element)
                        .map(onScreen)
                        .map(({ x, y }, i) => (
                            <Circle key={i} cx={x} cy={y} r={HANDLE_RADIUS} fill={card} />
                        ))}
                </G>
            </Svg>
        </View>
    );
}
