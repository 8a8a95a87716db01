import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Block, IconButton } from '@/components';
import { t } from '@/i18n';
import { TOUCH_SIZE } from '@/theme';

/** A button's icon shows whole even when this much of the button is cut off. */
const ICON_MARGIN = 10;

/** A row of controls that is centred where it fits. Where it doesn't, it scrolls, and says so. */
export function ToolRow({ children }: { children: ReactNode }): ReactNode {
    const scroller = useRef<ScrollView>(null);
    const [{ content, view, scrolled }, setExtents] = useState({
        content: 0,
        view: 0,
        scrolled: 0,
    });
    const measure = (part: Partial<Record<'content' | 'view' | 'scrolled', number>>): void =>
        setExtents((known) => ({ ...known, ...part }));
    const hasMore = view > 0 && content - scrolled - view > ICON_MARGIN;

    return (
        <Block>
            <ScrollView
                ref={scroller}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="always"
                scrollEventThrottle={50}
                contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
                onLayout={({ nativeEvent }) => measure({ view: nativeEvent.layout.width })}
                onContentSizeChange={(width) => measure({ content: width })}
                onScroll={({ nativeEvent }) => measure({ scrolled: nativeEvent.contentOffset.x })}
            >
                <Block flexDirection="row" alignItems="center" height={TOUCH_SIZE}>
                    {children}
                </Block>
            </ScrollView>
            {hasMore && (
                <Block position="absolute" right={0} backgroundColor="screen">
                    <IconButton
                        label={t('editor.moreOptions')}
                        icon={ChevronsRight}
                        colour="quiet"
                        onPress={() =>
                            scroller.current?.scrollTo({ x: scrolled + view - 2 * TOUCH_SIZE })
                        }
                    />
                </Block>
            )}
        </Block>
    );
}
