import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { Block, Glyph } from '@/components';
import type { Folder } from '@/services/database/folder';
import { coverColour } from '@/theme';
import { ON_COVER } from '@/theme/colours';

/** A notebook's cover, with its spine and label, or a section's folder. */
export function FolderPicture({
    folder,
    height = 68,
}: {
    folder: Folder;
    height?: number;
}): ReactNode {
    if (folder.kind === 'section') return <Glyph icon={FolderIcon} colour="quiet" />;
    return (
        <Block
            width={height * 0.75}
            height={height}
            flexDirection="row"
            borderRadius="s"
            overflow="hidden"
            style={{ backgroundColor: coverColour(folder.colour) }}
        >
            <Block width="14%" backgroundColor="scrim" opacity={0.5} />
            <Block
                position="absolute"
                top="20%"
                left="32%"
                width="50%"
                height="16%"
                opacity={0.85}
                style={{ backgroundColor: ON_COVER, borderRadius: 2 }}
            />
        </Block>
    );
}
