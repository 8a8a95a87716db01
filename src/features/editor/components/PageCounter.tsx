import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Block, IconButton, Label, Tappable } from '@/components';
import { t } from '@/i18n';
import { usePages } from '../hooks/usePages';
import { insertPaper } from '../utils/pageActions';
import type { Session } from '../utils/Session';

/** The page number, which opens the page strip. It sits at the left, away from most palms. */
export function PageCounter({ session }: { session: Session }): ReactNode {
    const { pages, index } = usePages(session);
    const showsStrip = useStore(session.state, (state) => state.showsStrip);
    return (
        <Block
            position="absolute"
            left={8}
            bottom={8}
            flexDirection="row"
            borderRadius="pill"
            borderWidth={1}
            borderColor="hairline"
            backgroundColor="screen"
        >
            <Tappable
                label={t('editor.pages')}
                selected={showsStrip}
                justifyContent="center"
                paddingLeft="m"
                onPress={() => session.state.setState({ showsStrip: !showsStrip })}
            >
                <Label
                    variant="detailStrong"
                    testID="page-number"
                >{`${index + 1} / ${pages.length}`}</Label>
            </Tappable>
            <IconButton
                label={t('editor.addPage')}
                icon={Plus}
                onPress={() => insertPaper(session, index + 1)}
            />
        </Block>
    );
}
