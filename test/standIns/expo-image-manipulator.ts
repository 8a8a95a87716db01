// The part of expo-image-manipulator that the app uses, over real pixels. It ignores EXIF.
import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { storage } from './expo-file-system';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

function render(uri, size) {
    const source = Skia.Image.MakeImageFromEncoded(
        Skia.Data.fromBytes(readFileSync(fileURLToPath(uri))),
    );
    if (!source) throw new Error('Could not load the image');
    const { width, height } = size ?? { width: source.width(), height: source.height() };
    async function saveAsync({ format }) {
        const surface = Skia.Surface.Make(width, height);
        surface.getCanvas().scale(width / source.width(), height / source.height());
        surface.getCanvas().drawImage(source, 0, 0);
        const file = path.join(
            mkdtempSync(path.join(storage.root, 'ImageManipulator-')),
            `out.${format}`,
        );
        writeFileSync(
            file,
            surface.makeImageSnapshot().encodeToBytes(ImageFormat[format.toUpperCase()]),
        );
        return { uri: pathToFileURL(file).href, width, height };
    }
    return { width, height, saveAsync, release() {} };
}

function contextFor(uri, size?) {
    return {
        resize: (to) => contextFor(uri, { width: to.width, height: to.height }),
        renderAsync: async () => render(uri, size),
        release() {},
    };
}

export const ImageManipulator = { manipulate: (uri) => contextFor(uri) };
