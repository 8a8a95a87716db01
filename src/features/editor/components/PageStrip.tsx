import { FlashList } from '@shopify/flash-list';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Block, Glyph, Label, openMenu, reportIfUnsaved, Tappable } from '@/components';
import { PagePreview } from '@/components/PagePreview';
import { t } from '@/i18n';
import type { Page } from '@/page/model/page';
import { movePage } from '@/page/model/pageEdits';
import { usePages } from '../hooks/usePages';
import { insertPaper, removePage } from '../utils/pageActions';
import type { Session } from '../utils/Session';

const THUMBNAIL = { width: 68, height: 92 };
const STRIP_HEIGHT = 150;

function openPageMenu(session: Session, page: Page, index: number): void {
    const { document } = session;
    const last = document.pages.length - 1;
    const move = (to: number): void => document.commit(movePage(document.pages, index, to));
    openMenu(t('editor.page', { number: index + 1 }), [
        {
            label: t('editor.insertBefore'),
            icon: FilePlus,
            onPress: () => insertPaper(session, index),
        },
        {
            label: t('editor.insertAfter'),
            icon: FilePlus,
            onPress: () => insertPaper(session, index + 1),
        },
        index > 0 && {
            label: t('editor.moveEarlier'),
            icon: ArrowLeft,
            onPress: () => move(index - 1),
        },
        index < last && {
            label: t('editor.moveLater'),
            icon: ArrowRight,
            onPress: () => move(index + 1),
        },
        last > 0 && {
            label: t('editor.deletePage'),
            icon: Trash,
            danger: true,
            onPress: () => void reportIfUnsaved(removePage(session, page)),
        },
    ]);
}

export function PageStrip({ session }: { session: Session }): ReactNode {
    const { pages, index: current } = usePages(session);
    const [opensAt] = useState(current);
    return (
        <Block
            height={STRIP_HEIGHT}
            flexShrink={1}
            overflow="hidden"
            borderTopWidth={1}
            borderColor="hairline"
        >
            <FlashList
                horizontal
                data={pages}
                extraData={current}
                initialScrollIndex={opensAt}
                keyExtractor={(page) => page.id}
                renderItem={({ item: page, index }) => (
                    <Block paddingTop="s" paddingLeft="s">
                        <Tappable
                            label={t('editor.page', { number: index + 1 })}
                            selected={index === current}
                            borderRadius="m"
                            borderWidth={2}
                            borderColor={index === current ? 'accent' : 'hairline'}
                            overflow="hidden"
                            onPress={() => session.turnTo(page)}
                            onLongPress={() => openPageMenu(session, page, index)}
                        >
                            <PagePreview key={page.id} pageId={page.id} {...THUMBNAIL} />
                        </Tappable>
                        <Tappable
                            label={t('editor.pageOptions', { number: index + 1 })}
                            flexDirection="row"
                            alignItems="center"
                            justifyContent="space-around"
                            onPress={() => openPageMenu(session, page, index)}
                        >
                            <Label variant="detail">{index + 1}</Label>
                            <Glyph icon={Ellipsis} size={18} />
                        </Tappable>
                    </Block>
                )}
            />
        </Block>
    );
}
