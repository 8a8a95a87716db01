import CirclePlus from 'lucide-react-native/icons/circle-plus';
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
import { BarDivider, IconButton, openMenu, type Icon } from '@/components';
import { RecordButton, usePlaybackTool } from '@/features/lecture';
import { openPaperSheet } from '@/features/paper';
import { t } from '@/i18n';
import type { Session, ToolName } from '../utils/Session';
import { ToolRow } from './ToolRow';

interface Control {
    label: string;
    icon: Icon;
    selected?: boolean;
    onPress(): void;
}

interface ToolButtonsProps {
    session: Session;
    /** Gathers the less used tools in a menu, where the row has no room for them. */
    folded: boolean;
    addPhoto(): void;
}

const buttons = (controls: readonly Control[]): ReactNode =>
    controls.map((control) => <IconButton key={control.label} {...control} />);

/** Opens the folded tools, and stands for the one that is in use. */
function MoreTools({ controls }: { controls: readonly Control[] }): ReactNode {
    const inUse = controls.find((control) => control.selected);
    return (
        <IconButton
            label={t('editor.moreTools')}
            accessibilityHint={inUse?.label}
            icon={inUse?.icon ?? CirclePlus}
            selected={inUse !== undefined}
            onPress={() => openMenu(t('editor.moreTools'), controls)}
        />
    );
}

export function ToolButtons({ session, folded, addPhoto }: ToolButtonsProps): ReactNode {
    const { document, engine, state } = session;
    const { tool, ruler, eraserHeld } = useStore(state);
    const isListening = usePlaybackTool(document.noteId) !== null;
    const active = eraserHeld ? 'eraser' : !isListening && tool;

    const choice = (name: ToolName, icon: Icon): Control => ({
        label: t(`editor.tools.${name}`),
        icon,
        selected: active === name,
        onPress: () => session.pickTool(name),
    });
    const writing = [
        choice('pen', Pen),
        choice('highlighter', Highlighter),
        choice('eraser', Eraser),
        {
            label: t('editor.ruler'),
            icon: Ruler,
            selected: ruler,
            onPress: () => state.setState({ ruler: !ruler }),
        },
    ];
    const lessUsed = [
        choice('select', MousePointer),
        choice('textbox', Type),
        choice('table', Table),
        choice('shape', Shapes),
        { label: t('editor.photo'), icon: ImagePlus, onPress: addPhoto },
        {
            label: t('editor.paper'),
            icon: Grid,
            onPress: () => openPaperSheet(document, engine.focus().page),
        },
    ];
    return (
        <ToolRow>
            {buttons(writing)}
            <BarDivider />
            <IconButton {...choice('keyboard', Keyboard)} />
            {folded ? <MoreTools controls={lessUsed} /> : buttons(lessUsed)}
            <BarDivider />
            <RecordButton noteId={document.noteId} />
        </ToolRow>
    );
}
