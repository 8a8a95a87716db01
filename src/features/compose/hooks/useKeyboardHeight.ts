import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How much of the window's bottom the keyboard may cover. */
export function useKeyboardHeight(): number {
    const [height, setHeight] = useState(
        () => (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0,
    );
    useEffect(() => {
        const listeners = [
            Keyboard.addListener('keyboardDidShow', (event) =>
                setHeight(event.endCoordinates.height),
            ),
            Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
        ];
        return () => listeners.forEach((listener) => listener.remove());
    }, []);
    // Android leaves its navigation bar out of the keyboard's height.
    return height + useSafeAreaInsets().bottom;
}
