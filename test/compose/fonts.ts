// The real font service with the browser's faces, reading their files from disk.
// Import it before anything that imports '@/services/fonts'.
import { readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';

jest.mock('expo-font', () => ({ loadAsync: async () => undefined }));
jest.mock('expo-asset', () => ({
    Asset: { fromModule: (localUri: string) => ({ downloadAsync: async () => ({ localUri }) }) },
}));
jest.mock('@/services/fonts/fallbackFaces', () =>
    jest.requireActual('@/services/fonts/fallbackFaces.web'),
);

for (const [name, face] of [
    ['noto-sans', 'NotoSans_400Regular'],
    ['noto-sans', 'NotoSans_700Bold'],
    ['noto-sans-arabic', 'NotoSansArabic_400Regular'],
    ['noto-sans-math', 'NotoSansMath_400Regular'],
    ['noto-emoji', 'NotoEmoji_400Regular'],
    ['noto-sans-sc', 'NotoSansSC_400Regular'],
    ['noto-sans-kr', 'NotoSansKR_400Regular'],
] as const) {
    const file = require.resolve(`@expo-google-fonts/${name}/${face.split('_')[1]}/${face}.ttf`);
    jest.doMock(file, () => file);
}
Skia.Data.fromURI = async (file) => Skia.Data.fromBytes(readFileSync(file));

export const { bundledFonts, loadFonts } =
    jest.requireActual<typeof import('@/services/fonts')>('@/services/fonts');
