import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Block } from '@/components';
import { LectureBar } from '@/features/lecture';
import { useNoteTimer } from '@/features/study';
import { useTools } from '../hooks/useTools';
import type { Session } from '../utils/Session';
import type { NoteFacts } from './NoteMenu';
import { PageCanvas } from './PageCanvas';
import { PageCounter } from './PageCounter';
import { PageStrip } from './PageStrip';
import { TitleBar } from './TitleBar';
import { ToolButtons } from './ToolButtons';
import { ToolOptions } from './ToolOptions';
import { Troubles } from './Troubles';

/** From this width, the tools share a row with the title. */
const ONE_ROW_WIDTH = 1000;

export function Workspace({ session, note }: { session: Session; note: NoteFacts }): ReactNode {
    const { top, left, right, bottom } = useSafeAreaInsets();
    const isWide = useWindowDimensions().width >= ONE_ROW_WIDTH;
    const showsStrip = useStore(session.state, (state) => state.showsStrip);
    const compose = useTools(session, note.keepsPdfColours);
    useNoteTimer(note.id);

    const tools = <ToolButtons session={session} addPhoto={compose.addPhoto} />;
    return (
        <Block
            flex={1}
            backgroundColor="card"
            style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
            <TitleBar session={session} note={note}>
                {isWide && tools}
            </TitleBar>
            {!isWide && tools}
            <Block borderBottomWidth={1} borderColor="hairline">
                <ToolOptions session={session} composeBar={compose.bar} />
            </Block>
            <Block flex={1} overflow="hidden" backgroundColor="recessed">
                <PageCanvas session={session} />
                <Block style={StyleSheet.absoluteFill} pointerEvents="box-none">
                    {compose.overlay}
                </Block>
                <Troubles session={session} />
                <PageCounter session={session} bottom={showsStrip ? 0 : bottom} />
            </Block>
            {showsStrip && (
                <Block style={{ paddingBottom: bottom }}>
                    <PageStrip session={session} />
                </Block>
            )}
            <LectureBar noteId={note.id} />
        </Block>
    );
}
