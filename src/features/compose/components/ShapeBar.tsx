import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Block, Glyph, reportIfUnsaved, Tappable } from '@/components';
import { svgPath } from '@/components/svgPath';
import { ensureAllowed, useAllows } from '@/features/pro';
import { t } from '@/i18n';
import { SHAPE_KINDS, type ShapeKind } from '@/page/model/element';
import { hasEnds, shapeOutline } from '@/page/model/shapes';
import { useColours } from '@/theme';
import { lastShape, useShapeKind } from '../hooks/useShapeKind';

const BOX = { x: 3, y: 4, w: 34, h: 32 };
const DIAGONAL = { x: 4, y: 36, w: 32, h: -32 };

function ShapeIcon({ kind, colour }: { kind: ShapeKind; colour: string }): ReactNode {
    return (
        <Svg aria-hidden width={24} height={24} viewBox="0 0 40 40">
            <Path
                d={svgPath(shapeOutline(kind, hasEnds(kind) ? DIAGONAL : BOX))}
                fill="none"
                stroke={colour}
                strokeWidth={3}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}

async function choose(shape: ShapeKind): Promise<void> {
    if (await ensureAllowed({ kind: 'shape', shape })) await reportIfUnsaved(lastShape.set(shape));
}

export function ShapeBar(): ReactNode {
    const chosen = useShapeKind();
    const allows = useAllows();
    const colours = useColours();
    return SHAPE_KINDS.map((kind) => {
        const selected = kind === chosen;
        const isLocked = !allows({ kind: 'shape', shape: kind });
        return (
            <Tappable
                key={kind}
                label={t(`compose.shapes.${kind}`)}
                accessibilityHint={isLocked ? t('pro.badge') : undefined}
                selected={selected}
                alignItems="center"
                justifyContent="center"
                borderRadius="l"
                backgroundColor={selected ? 'accent' : 'clear'}
                onPress={() => choose(kind)}
            >
                <ShapeIcon kind={kind} colour={colours[selected ? 'onAccent' : 'text']} />
                {isLocked && (
                    <Block position="absolute" right={1} bottom={2}>
                        <Glyph icon={Lock} colour="quiet" size={10} />
                    </Block>
                )}
            </Tappable>
        );
    });
}
