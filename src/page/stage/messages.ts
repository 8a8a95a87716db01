import type { SkCanvas } from '@shopify/react-native-skia';
import type { PagePalette } from '@/theme/pagePalette';
import type { InputRules } from '../input/pointer';
import type { Bounds, Point } from '../model/geometry';
import type { Size } from '../model/ruling';
import type { Slot } from '../model/slots';
import type { Nib } from '../model/stroke';
import type { TileUpdate } from '../paint/TileCache';
import type { Anchor, View } from './viewport';

// All that crosses between the JS runtime's engine and the UI runtime's stage. It is copied.

export interface StageSetup {
    readonly palette: PagePalette;
    readonly rules: InputRules;
    /** Null while contacts go to a tool on the JS runtime. */
    readonly nib: Nib | null;
    readonly ruler: boolean;
    /** The rings of the chosen tool and of the stylus's eraser, in screen units. 0 for none. */
    readonly toolReach: number;
    readonly eraserReach: number;
}

export type StageCommand =
    | { type: 'setup'; setup: StageSetup }
    /** With no anchor, the view keeps its place. */
    | { type: 'arrange'; slots: readonly Slot[]; size: Size; pixelRatio: number; anchor?: Anchor }
    | { type: 'move'; dx: number; dy: number; factor: number; x: number; y: number }
    /** Live strokes up to number `dried` are now in the tiles. */
    | { type: 'tiles'; update: TileUpdate; dried: number }
    /** The last command. The stage ends any contact, and answers with `closed`. */
    | { type: 'close' };

export interface FinishedStroke {
    readonly serial: number;
    readonly pageId: string;
    readonly nib: Nib;
    readonly points: readonly number[];
    readonly startedAt: number;
    readonly ruled: boolean;
}

export type StageEvent =
    | { type: 'view'; view: View }
    | { type: 'penDown' }
    /** A contact that isn't `kept` was cancelled. */
    | { type: 'penUp'; kept: boolean }
    | { type: 'stroke'; stroke: FinishedStroke }
    | { type: 'begin' | 'tap'; pageId: string; at: Point; zoom: number; erase: boolean }
    | { type: 'extend'; path: Point[] }
    | { type: 'end' | 'cancel' | 'retract' | 'straightened' | 'stylusSeen' | 'closed' }
    | { type: 'eraserHeld'; held: boolean };

/** Shows a frame, in screen units. It asks `paint` for `damage` at least. */
export type Present = (
    screen: Size,
    damage: Bounds,
    paint: (canvas: SkCanvas, area: Bounds) => void,
) => void;
