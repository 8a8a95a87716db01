import type { SkImage } from '@shopify/react-native-skia';
import type { Change } from '../model/edit';
import { elementBounds } from '../model/element';
import { boundsOfSize, intersection, subtract, type Bounds } from '../model/geometry';
import type { Page } from '../model/page';
import type { Stroke } from '../model/stroke';
import { LAYERS, type Layer } from './layers';
import type { ToneMap } from './marks';
import { overviewScale, type Survey } from './survey';
import { Tile, TILE_PIXELS, type Failure } from './Tile';
import { typesetDamage } from './typeset';

/** Part of a tile's image, and the part of the page that it shows. */
export interface Piece {
    readonly image: SkImage;
    readonly source: Bounds;
    readonly bounds: Bounds;
}

/** All that the UI runtime needs to show a page. A layer's pieces never overlap. */
export type Sheet = Readonly<Record<Layer, readonly Piece[]>> & { readonly tones: ToneMap };

/** The cached tiles of one page, and which of them each change spoils. */
export class PageTiles {
    readonly tiles = new Map<string, Tile>();
    survey: Survey;
    /** Resolves once `survey` is up to date. Unset when the page's pictures have changed. */
    surveyed: Promise<void> | undefined;

    constructor(
        public page: Page,
        tones: ToneMap,
    ) {
        this.survey = { tones, printMatrix: null };
    }

    get failure(): Failure | null {
        for (const { failure } of this.tiles.values()) if (failure) return failure;
        return null;
    }

    adopt(survey: Survey): void {
        if (JSON.stringify(survey) === JSON.stringify(this.survey)) return;
        if (String(survey.printMatrix) !== String(this.survey.printMatrix)) this.spoil(['ground']);
        this.survey = survey;
        this.spoil(['highlights', 'ink']);
    }

    /** Gives a layer's failed tiles another try, since the fault may have passed. */
    retryFailed(layer: Layer): void {
        for (const tile of this.tiles.values()) {
            if (!tile.failure || tile.layer !== layer) continue;
            tile.spoil(tile.bounds);
            this.surveyed = undefined;
        }
    }

    covering(region: Bounds, scale: number): Tile[] {
        const found: Tile[] = [];
        const size = TILE_PIXELS / scale;
        for (let row = Math.floor(region.top / size); row * size < region.bottom - 1e-6; row++) {
            for (
                let column = Math.floor(region.left / size);
                column * size < region.right - 1e-6;
                column++
            ) {
                for (const layer of LAYERS) {
                    const key = `${layer} ${scale} ${column} ${row}`;
                    if (!this.tiles.has(key))
                        this.tiles.set(key, new Tile(this.page, layer, scale, column, row));
                    found.push(this.tiles.get(key)!);
                }
            }
        }
        return found;
    }

    /** The small whole-page tiles that show wherever sharper ones are missing. */
    overview(): Tile[] {
        return this.covering(boundsOfSize(this.page), overviewScale(this.page));
    }

    spoil(layers: readonly Layer[], bounds: Bounds = boundsOfSize(this.page)): void {
        for (const tile of this.tiles.values()) if (layers.includes(tile.layer)) tile.spoil(bounds);
    }

    /** `topmost` is the page's last stroke once the change is made. */
    follow(change: Change, topmost: Stroke | undefined, concealed: ReadonlySet<string>): void {
        if (change.kind === 'page') {
            if (change.after?.paperStyle !== this.page.paperStyle) this.spoil(['ground']);
            this.page = change.after ?? this.page;
        } else if (change.kind === 'stroke') {
            const stroke = (change.after ?? change.before)!;
            const layer = stroke.tool === 'pen' ? 'ink' : 'highlights';
            if (change.before) this.spoil([layer], change.before.bounds);
            if (change.after && change.after !== topmost) this.spoil([layer], change.after.bounds);
            else if (change.after)
                for (const tile of this.tiles.values())
                    if (tile.layer === layer) tile.append(stroke);
        } else if (change.kind === 'element' && (change.after ?? change.before)!.type === 'image') {
            for (const photo of [change.before, change.after])
                if (photo) this.spoil(['ground'], elementBounds(photo));
            this.surveyed = undefined;
        } else {
            for (const bounds of typesetDamage(change, this.page, concealed))
                this.spoil(['ink'], bounds);
        }
    }

    /** Covers each layer with its painted tiles, those nearest to `scale` first. */
    sheet(scale: number): Sheet {
        const distance = (tile: Tile): number => Math.abs(Math.log(tile.scale / scale));
        const painted = [...this.tiles.values()]
            .filter((tile) => tile.isPainted)
            .sort((a, b) => distance(a) - distance(b));
        const sheet: Record<Layer, Piece[]> = { ground: [], highlights: [], ink: [] };
        for (const layer of LAYERS) {
            let bare = [boundsOfSize(this.page)];
            for (const tile of painted.filter((other) => other.layer === layer)) {
                const { image, bounds: whole } = tile;
                for (const area of bare) {
                    const bounds = intersection(area, whole);
                    if (!image || !bounds) continue;
                    const source = {
                        left: (bounds.left - whole.left) * tile.scale,
                        top: (bounds.top - whole.top) * tile.scale,
                        right: (bounds.right - whole.left) * tile.scale,
                        bottom: (bounds.bottom - whole.top) * tile.scale,
                    };
                    sheet[layer].push({ image, source, bounds });
                }
                bare = bare.flatMap((area) => subtract(area, whole));
            }
        }
        return { ...sheet, tones: this.survey.tones };
    }
}
