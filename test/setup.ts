// jest-expo mocks this with empty functions, which would hide the stand-in.
jest.unmock('expo-file-system');

jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native defines these on a phone.
globalThis.requestIdleCallback = (task) => setImmediate(task);
globalThis.navigator ??= { product: 'ReactNative' };

// Jest lays nothing out, and FlashList draws only the rows that it has measured room for.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// Native Skia throws on an undefined argument where CanvasKit lets it pass.
const { JsiSkCanvas } = require('@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas');
for (const name of Object.getOwnPropertyNames(JsiSkCanvas.prototype)) {
    if (!name.startsWith('draw')) continue;
    const draw = JsiSkCanvas.prototype[name];
    JsiSkCanvas.prototype[name] = function (...values) {
        if (values.includes(undefined)) throw new Error(`${name} was given undefined`);
        return draw.apply(this, values);
    };
}
