import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Heading3 from 'lucide-react-native/icons/heading-3';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pilcrow from 'lucide-react-native/icons/pilcrow';
import TextAlignCenter from 'lucide-react-native/icons/text-align-center';
import TextAlignEnd from 'lucide-react-native/icons/text-align-end';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { BarDivider, IconButton } from '@/components';
import { Swatches } from '@/components/Swatches';
import { t } from '@/i18n';
import { formatOf, LINE_ALIGNMENTS, LINE_STYLES, PLAIN_FORMAT } from '@/page/model/textLine';
import type { CaretPlace } from '@/page/text/Caret';
import type { Typist } from '@/page/text/Typist';
import { INK_TOKENS } from '@/theme/pagePalette';

const STYLE_ICONS = {
    body: Pilcrow,
    h1: Heading1,
    h2: Heading2,
    h3: Heading3,
    bullet: List,
    numbered: ListOrdered,
};
const ALIGNMENT_ICONS = { left: TextAlignStart, centre: TextAlignCenter, right: TextAlignEnd };

/** Sets the style, alignment and colour of the line that has the caret. */
export function FormatBar({ typist }: { typist: Typist }): ReactNode {
    const format = useStore(
        typist.caret.store,
        useShallow((place: CaretPlace | null) => formatOf(place?.placed.line ?? PLAIN_FORMAT)),
    );
    return (
        <>
            {LINE_STYLES.map((style) => (
                <IconButton
                    key={style}
                    icon={STYLE_ICONS[style]}
                    label={t(`compose.styles.${style}`)}
                    selected={style === format.style}
                    onPress={() =>
                        typist.format({ style: style === format.style ? 'body' : style })
                    }
                />
            ))}
            <BarDivider />
            {LINE_ALIGNMENTS.map((align) => (
                <IconButton
                    key={align}
                    icon={ALIGNMENT_ICONS[align]}
                    label={t(`compose.alignments.${align}`)}
                    selected={align === format.align}
                    onPress={() => typist.format({ align })}
                />
            ))}
            <BarDivider />
            <Swatches
                tokens={INK_TOKENS}
                value={format.colourToken}
                onChange={(colourToken) => typist.format({ colourToken })}
            />
        </>
    );
}
