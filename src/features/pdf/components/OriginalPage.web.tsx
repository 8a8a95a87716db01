import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { PixelRatio, type LayoutRectangle } from 'react-native';
import { Block, Spinner } from '@/components';
import { t } from '@/i18n';
import { BITMAP_CAP } from '@/page/paint/ImageCache';
import { drawOriginal } from '@/services/pdf';
import type { OriginalPageProps } from './originalPageProps';
import { PageFailure } from './PageFailure';

const pixelsIn = (length: number): number => Math.min(BITMAP_CAP, length * PixelRatio.get());

/** A page of a file, drawn by the rasteriser, since react-native-pdf has no web build. */
export function OriginalPage({ filePath, pageNumber }: OriginalPageProps): ReactNode {
    const [{ width, height }, setBox] = useState<Partial<LayoutRectangle>>({});
    const [drawn, setDrawn] = useState<{ uri?: string; cause?: string }>({});

    useEffect(() => {
        if (!width || !height) return;
        const leaving = new AbortController();
        const box = { width: pixelsIn(width), height: pixelsIn(height) };
        drawOriginal(filePath, pageNumber, box, leaving.signal).then(
            (image) =>
                leaving.signal.aborted ||
                setDrawn({ uri: URL.createObjectURL(new Blob([image as BlobPart])) }),
            ({ message }: Error) => leaving.signal.aborted || setDrawn({ cause: message }),
        );
        return () => {
            leaving.abort();
            setDrawn({});
        };
    }, [filePath, pageNumber, width, height]);

    const { uri, cause } = drawn;
    useEffect(() => () => URL.revokeObjectURL(uri ?? ''), [uri]);

    return (
        <Block flex={1} onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}>
            {cause ? <PageFailure cause={cause} /> : null}
            {uri ? (
                <Image
                    source={uri}
                    accessibilityLabel={t('pdf.pageImage', { pageNumber })}
                    contentFit="contain"
                    style={{ flex: 1 }}
                />
            ) : (
                !cause && <Spinner />
            )}
        </Block>
    );
}
