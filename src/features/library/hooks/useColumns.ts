import { useWindowDimensions } from 'react-native';

const CARD_WIDTH = 340;

/** How many cards fit side by side. Larger text makes each wider. */
export function useColumns(): number {
    const { width, fontScale } = useWindowDimensions();
    return Math.max(1, Math.floor(width / (CARD_WIDTH * fontScale)));
}
