import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkCanvas } from '@shopify/react-native-skia';
import type { Point } from '../model/geometry';

/** Paints polylines as one path with round ends, so that they are one colour where they cross. */
export function paintOutline(
    canvas: SkCanvas,
    polylines: readonly (readonly Point[])[],
    thickness: number,
    colour: string,
): void {
    const builder = Skia.PathBuilder.Make();
    for (const points of polylines) {
        points.forEach(({ x, y }, i) => (i === 0 ? builder.moveTo(x, y) : builder.lineTo(x, y)));
    }
    const path = builder.build();
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(colour));
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(thickness);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    canvas.drawPath(path, paint);
    for (const used of [builder, path, paint]) used.dispose();
}
