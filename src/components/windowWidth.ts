import { useWindowDimensions } from 'react-native';

const NARROW_BELOW = 560;
const TWO_COLUMNS_FROM = 760;

/** True on an upright phone, where a bar has room for about eight buttons. */
export function useIsNarrow(): boolean {
    return useWindowDimensions().width < NARROW_BELOW;
}

export function useHasTwoColumns(): boolean {
    return useWindowDimensions().width >= TWO_COLUMNS_FROM;
}
