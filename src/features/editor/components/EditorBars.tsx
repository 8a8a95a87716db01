import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Block } from '@/components';
import type { Session } from '../utils/Session';
import type { NoteFacts } from './NoteMenu';
import { TitleBar } from './TitleBar';
import { ToolButtons } from './ToolButtons';
import { ToolOptions } from './ToolOptions';

// The widths, in points, that each part needs.
const ALL_TOOLS = 600;
const FOLDED_TOOLS = 380;
const TITLE_BAR = 400;

interface EditorBarsProps {
    session: Session;
    note: NoteFacts;
    composeBar: ReactNode;
    addPhoto(): void;
}

/** The title, the tools and their options. On its side, a screen spares a row for the page. */
export function EditorBars({ session, note, composeBar, addPhoto }: EditorBarsProps): ReactNode {
    const { width, height } = useWindowDimensions();
    const besideTitle = width - TITLE_BAR >= (width > height ? FOLDED_TOOLS : ALL_TOOLS);
    const room = besideTitle ? width - TITLE_BAR : width;
    const tools = <ToolButtons session={session} folded={room < ALL_TOOLS} addPhoto={addPhoto} />;
    return (
        <Block gap="xs" paddingVertical="xs" borderBottomWidth={1} borderColor="hairline">
            <TitleBar session={session} note={note}>
                {besideTitle && tools}
            </TitleBar>
            {!besideTitle && tools}
            <ToolOptions session={session} composeBar={composeBar} />
        </Block>
    );
}
