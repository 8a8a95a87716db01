import * as v from 'valibot';
import { useAllows } from '@/features/pro';
import { SHAPE_KINDS, type ShapeKind } from '@/page/model/element';
import { defineSetting, DEVICE_KEY_PREFIX } from '@/services/database/settings';

const FIRST_KIND = 'rectangle';

export const lastShape = defineSetting(
    `${DEVICE_KEY_PREFIX}shape`,
    v.picklist(SHAPE_KINDS),
    FIRST_KIND,
);

/** The shape last chosen, unless it needs a Pro that has since lapsed. */
export function useShapeKind(): ShapeKind {
    const shape = lastShape.useValue();
    return useAllows()({ kind: 'shape', shape }) ? shape : FIRST_KIND;
}
