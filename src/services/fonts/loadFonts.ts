import { Skia, type SkTypeface } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { loadAsync } from 'expo-font';
import { BOLD, REGULAR, type Fonts, type FontSource } from '@/page/text/fonts';
import { FALLBACK_FACES } from './fallbackFaces';
import type { Face } from './types';

const FACES: readonly Face[] = [
    {
        family: REGULAR,
        file: require('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
        covers: /^/,
    },
    {
        family: BOLD,
        file: require('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
        covers: /^/,
    },
    ...FALLBACK_FACES,
];

const typefaces = new Map<string, SkTypeface>();
const loading = new Map<string, Promise<void>>();
let fonts: Fonts;

/** Gives the face to Skia and to text inputs alike, so that both set text the same way. */
async function load({ family, file }: Face): Promise<void> {
    const asset = await Asset.fromModule(file).downloadAsync();
    const [data] = await Promise.all([Skia.Data.fromURI(asset.localUri!), loadAsync(family, file)]);
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) throw new Error(`The font ${family} is damaged`);
    typefaces.set(family, typeface);
    // A new provider, since what was laid out with the old one is out of date.
    fonts = Skia.TypefaceFontProvider.Make();
    typefaces.forEach((each, name) => fonts.registerFont(each, name));
}

function loadOnce(face: Face): Promise<void> {
    const { family } = face;
    const started = loading.get(family) ?? load(face).finally(() => loading.delete(family));
    loading.set(family, started);
    return started;
}

function missingFor(text: string): Face[] {
    return FACES.filter(({ family, covers }) => !typefaces.has(family) && covers.test(text));
}

/** Fonts that between them can set `text`. */
export async function loadFonts(text: string): Promise<Fonts> {
    await Promise.all(missingFor(text).map(loadOnce));
    return fonts;
}

export const bundledFonts: FontSource = {
    load: loadFonts,
    ready: (text) => (missingFor(text).length === 0 ? fonts : null),
};
