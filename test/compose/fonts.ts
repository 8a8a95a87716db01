// The real font service with the browser's faces, reading their files from disk.
// Import it before anything that imports '@/services/fonts'.
import { readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';
import { fontsRequiredBy } from '../pdf/fontFiles';

jest.mock('expo-font', () => ({ loadAsync: async () => undefined }));
jest.mock('expo-asset', () => ({
    Asset: { fromModule: (localUri: string) => ({ downloadAsync: async () => ({ localUri }) }) },
}));
jest.mock('@/services/fonts/fallbackFaces', () =>
    jest.requireActual('@/services/fonts/fallbackFaces.web'),
);

for (const [, file] of ['fonts/loadFonts.ts', 'fonts/scriptFiles.ts'].flatMap(fontsRequiredBy)) {
    jest.doMock(file, () => file);
}
Skia.Data.fromURI = async (file) => Skia.Data.fromBytes(readFileSync(file));

export const { bundledFonts, loadFonts } =
    jest.requireActual<typeof import('@/services/fonts')>('@/services/fonts');
