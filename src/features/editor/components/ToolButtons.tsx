import Eraser from 'lucide-react-native/icons/eraser';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Highlighter from 'lucide-react-native/icons/highlighter';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MousePointer from 'lucide-react-native/icons/mouse-pointer-2';
import Pen from 'lucide-react-native/icons/pen';
import Ruler from 'lucide-react-native/icons/ruler';
import Shapes from 'lucide-react-native/icons/shapes';
import Table from 'lucide-react-native/icons/table';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { BarDivider, IconButton, type Icon } from '@/components';
import { RecordButton, usePlaybackTool } from '@/features/lecture';
import { openPaperSheet } from '@/features/paper';
import { t } from '@/i18n';
import type { Session, ToolName } from '../utils/Session';
import { ToolRow } from './ToolRow';

export function ToolButtons({
    session,
    addPhoto,
}: {
    session: Session;
    addPhoto(): void;
}): ReactNode {
    const { document, engine, state } = session;
    const { tool, ruler, eraserHeld } = useStore(state);
    const isListening = usePlaybackTool(document.noteId) !== null;
    const active = eraserHeld ? 'eraser' : !isListening && tool;

    const button = (name: ToolName, icon: Icon): ReactNode => (
        <IconButton
            label={t(`editor.tools.${name}`)}
            icon={icon}
            selected={active === name}
            onPress={() => session.pickTool(name)}
        />
    );
    return (
        <ToolRow>
            {button('pen', Pen)}
            {button('highlighter', Highlighter)}
            {button('eraser', Eraser)}
            <IconButton
                label={t('editor.ruler')}
                icon={Ruler}
                selected={ruler}
                onPress={() => state.setState({ ruler: !ruler })}
            />
            <BarDivider />
            {button('keyboard', Keyboard)}
            {button('select', MousePointer)}
            {button('textbox', Type)}
            {button('table', Table)}
            {button('shape', Shapes)}
            <IconButton label={t('editor.photo')} icon={ImagePlus} onPress={addPhoto} />
            <BarDivider />
            <IconButton
                label={t('editor.paper')}
                icon={Grid}
                onPress={() => openPaperSheet(document, engine.focus().page)}
            />
            <RecordButton noteId={document.noteId} />
        </ToolRow>
    );
}
