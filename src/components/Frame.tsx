import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { TEXT_GROWTH } from '@/theme';
import { Block } from './Block';
import { IconButton } from './IconButton';
import { Label, TextGrowth } from './Label';

interface FrameProps {
    title: string;
    /** Controls at the right of the title. */
    trailing?: ReactNode;
    /** False for a screen that brings its own list, padded by `useBottomClearance`. */
    scroll?: boolean;
    /** Keeps a form or a short list to a readable width on tablets. */
    narrow?: boolean;
    /** Scrolls back to the top whenever this changes, for news that is shown there. */
    news?: unknown;
    children: ReactNode;
}

const NARROW_WIDTH = 720;

/** The room that scrolling content needs at its end, to clear the tab bar or the home bar. */
export function useBottomClearance(): number {
    const { bottom } = useSafeAreaInsets();
    return (useContext(BottomTabBarHeightContext) ?? bottom) + 24;
}

function Frame({
    bar,
    scroll = true,
    narrow,
    news,
    children,
}: Omit<FrameProps, 'title'> & { bar: ReactNode }): ReactNode {
    const { top, left, right } = useSafeAreaInsets();
    const paddingBottom = useBottomClearance();
    const scroller = useRef<ScrollView>(null);
    useEffect(() => scroller.current?.scrollTo({ y: 0 }), [news]);
    const column = {
        width: '100%',
        maxWidth: narrow ? NARROW_WIDTH : undefined,
        alignSelf: 'center',
    } as const;
    return (
        <Block
            flex={1}
            backgroundColor="screen"
            style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
            <TextGrowth value={TEXT_GROWTH.bar}>{bar}</TextGrowth>
            {scroll ? (
                <ScrollView
                    ref={scroller}
                    keyboardShouldPersistTaps="handled"
                    automaticallyAdjustKeyboardInsets
                    contentContainerStyle={{ flexGrow: 1, paddingBottom }}
                >
                    <Block {...column} flexGrow={1} gap="l" paddingHorizontal="m" paddingTop="s">
                        {children}
                    </Block>
                </ScrollView>
            ) : (
                <Block {...column} flex={1}>
                    {children}
                </Block>
            )}
        </Block>
    );
}

/** A tab's screen, under a large title. */
export function TabFrame({
    title,
    subtitle,
    trailing,
    ...body
}: FrameProps & { subtitle?: string }): ReactNode {
    const bar = (
        <Block flexDirection="row" alignItems="center" gap="s" padding="m" paddingBottom="s">
            <Block flex={1}>
                <Label variant="display" role="heading">
                    {title}
                </Label>
                {subtitle ? <Label variant="detail">{subtitle}</Label> : null}
            </Block>
            {trailing}
        </Block>
    );
    return <Frame bar={bar} {...body} />;
}

export function BackButton(): ReactNode {
    const navigation = useNavigation();
    return (
        <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            repeats
            onPress={() => navigation.goBack()}
        />
    );
}

/** A screen above the tabs, under a bar with Back. */
export function StackFrame({ title, trailing, ...body }: FrameProps): ReactNode {
    const bar = (
        <Block flexDirection="row" alignItems="center" gap="xs" padding="xs" paddingTop="s">
            <BackButton />
            <Label variant="title" role="heading" numberOfLines={1} flex={1}>
                {title}
            </Label>
            {trailing}
        </Block>
    );
    return <Frame bar={bar} {...body} />;
}
