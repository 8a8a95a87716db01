import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Block } from '@/components';
import { PagePreview } from '@/components/PagePreview';
import type { Note } from '@/services/database/notes';
import { coverColour } from '@/theme';

interface NotePictureProps {
    note: Note;
    width: number;
    height: number;
}

/** A note's first page, edged with its notebook's colour. */
export function NotePicture({
    note: { firstPageId, colour },
    ...size
}: NotePictureProps): ReactNode {
    return (
        <Block {...size} borderRadius="s" backgroundColor="recessed" overflow="hidden">
            {firstPageId && <PagePreview key={firstPageId} pageId={firstPageId} {...size} />}
            <Block
                style={StyleSheet.absoluteFill}
                borderRadius="s"
                borderWidth={1}
                borderColor="hairline"
            />
            <Block
                position="absolute"
                width={3}
                height="100%"
                style={{ backgroundColor: coverColour(colour) }}
            />
        </Block>
    );
}
