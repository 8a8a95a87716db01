import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import EnginePage from './EnginePage';
import { useBridge } from './startLink';

/** The unseen web view in which the engine runs. There is none until a PDF needs it. */
export function EngineView(): ReactNode {
    const { link } = useBridge();
    if (!link) return null;
    return (
        <View style={styles.unseen} pointerEvents="none" aria-hidden>
            <EnginePage
                exchange={link.exchange}
                dom={{ onContentProcessDidTerminate: link.lose, onRenderProcessGone: link.lose }}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    // iOS suspends a web view that is hidden or off the screen.
    unseen: { position: 'absolute', top: 0, left: 0, width: 1, height: 1 },
});
