import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Block, TextGrowth } from '@/components';
import { LectureBar } from '@/features/lecture';
import { useNoteTimer } from '@/features/study';
import { TEXT_GROWTH } from '@/theme';
import { useTools } from '../hooks/useTools';
import type { Session } from '../utils/Session';
import { EditorBars } from './EditorBars';
import type { NoteFacts } from './NoteMenu';
import { PageCanvas } from './PageCanvas';
import { PageCounter } from './PageCounter';
import { PageStrip } from './PageStrip';
import { Troubles } from './Troubles';

/** In a short window the strip gives way, since the counter is what closes it. */
const PAGE_COUNTER_ROOM = 62;
const NO_INSETS = { top: 0, left: 0, right: 0, bottom: 0 };

/** Keeps the page clear of the system's edges, whose gestures would take a stroke. */
function Bounds({ children }: { children: ReactNode }): ReactNode {
    const { top, left, right, bottom } = useSafeAreaInsets();
    const style = {
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
        paddingBottom: bottom,
    };
    return (
        <Block flex={1} backgroundColor="screen" style={style}>
            <SafeAreaInsetsContext value={NO_INSETS}>
                <TextGrowth value={TEXT_GROWTH.bar}>{children}</TextGrowth>
            </SafeAreaInsetsContext>
        </Block>
    );
}

export function Workspace({ session, note }: { session: Session; note: NoteFacts }): ReactNode {
    const showsStrip = useStore(session.state, (state) => state.showsStrip);
    const { bar, overlay, addPhoto } = useTools(session, note.keepsPdfColours);
    useNoteTimer(note.id);

    return (
        <Bounds>
            <EditorBars session={session} note={note} composeBar={bar} addPhoto={addPhoto} />
            <Block
                flex={1}
                minHeight={PAGE_COUNTER_ROOM}
                overflow="hidden"
                backgroundColor="recessed"
            >
                <PageCanvas session={session} />
                <Block style={StyleSheet.absoluteFill} pointerEvents="box-none">
                    {overlay}
                </Block>
                <Troubles session={session} />
                <PageCounter session={session} />
            </Block>
            {showsStrip && <PageStrip session={session} />}
            <LectureBar noteId={note.id} />
        </Bounds>
    );
}
