import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';

const canvasKit = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm'));

// Skia's modules take CanvasKit as they load, so the app is required only once it is there.
LoadSkiaWeb({ locateFile: () => canvasKit.uri }).then(
    () => {
        registerRootComponent(require('./App').default);
        // Its worker starts now, so that export works once the connection has gone.
        require('@/services/print/jpegEncoder.web');
    },
    (failure) => {
        document.body.textContent = require('@/i18n').t('launch.noEngine', {
            cause: failure.message,
        });
    },
);
