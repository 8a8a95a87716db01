import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { PageView } from '@/page/stage/pageView';
import type { Typist } from '@/page/text/Typist';
import type { Selection } from '@/page/tools/Selection';
import { inputQuirks } from '../utils/inputQuirks';
import { CellInput } from './CellInput';
import { LineInput } from './LineInput';
import { SelectionFrame } from './SelectionFrame';

interface ComposeOverlayProps {
    view: PageView;
    typist: Typist;
    selection: Selection;
}

const styles = StyleSheet.create({
    layer: { pointerEvents: 'box-none' },
});

export function ComposeOverlay({ view, typist, selection }: ComposeOverlayProps): ReactNode {
    const place = useStore(typist.caret.store);
    const selected = useStore(selection.store);
    return (
        <View style={[StyleSheet.absoluteFill, inputQuirks.clip, styles.layer]}>
            {place && <LineInput view={view} typist={typist} place={place} />}
            {selected && <SelectionFrame view={view} element={selected.element} />}
            {selected && <CellInput view={view} selection={selection} selected={selected} />}
        </View>
    );
}
