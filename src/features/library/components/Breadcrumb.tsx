import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Glyph, Label, Tappable } from '@/components';
import { t } from '@/i18n';
import type { Contents } from '@/services/database/tree';

const CRUMB = { variant: 'detail', numberOfLines: 1, style: { maxWidth: 200 } } as const;

export function Breadcrumb({ folder, trail }: Pick<Contents, 'folder' | 'trail'>): ReactNode {
    const navigation = useNavigation();
    const scroller = useRef<ScrollView>(null);
    const showEnd = (): void => scroller.current?.scrollToEnd({ animated: false });
    const crumbs = [
        {
            id: 'library',
            name: t('library.allNotebooks'),
            go: () => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true }),
        },
        ...trail.slice(0, -1).map(({ id, name, place }) => ({
            id,
            name,
            go: () => navigation.navigate('Contents', place, { pop: true }),
        })),
    ];
    return (
        <ScrollView
            ref={scroller}
            horizontal
            showsHorizontalScrollIndicator={false}
            style={{ flexGrow: 0 }}
            contentContainerStyle={{ alignItems: 'center', gap: 4 }}
            onContentSizeChange={showEnd}
            onLayout={showEnd}
        >
            {crumbs.map(({ id, name, go }) => (
                <Fragment key={id}>
                    <Tappable
                        label={t('library.goTo', { name })}
                        alignItems="center"
                        justifyContent="center"
                        onPress={go}
                    >
                        <Label {...CRUMB}>{name}</Label>
                    </Tappable>
                    <Glyph icon={ChevronRight} colour="quiet" size={14} />
                </Fragment>
            ))}
            <Label {...CRUMB} variant="detailStrong">
                {folder.name}
            </Label>
        </ScrollView>
    );
}
