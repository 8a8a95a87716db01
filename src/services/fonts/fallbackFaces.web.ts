import type { Face } from './types';

/** A browser gives Skia none of its fonts. */
export const FALLBACK_FACES: readonly Face[] = [
    {
        family: 'NotoSansArabic',
        file: require('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
        covers: /[\u0600-\u08FF\uFB50-\uFDFF\uFE70-\uFEFC]/,
    },
    {
        family: 'NotoSansMath',
        file: require('@expo-google-fonts/noto-sans-math/400Regular/NotoSansMath_400Regular.ttf'),
        covers: /[\u20D0-\u20FF\u2190-\u2BFF\u{1D400}-\u{1D7FF}]/u,
    },
    {
        family: 'NotoEmoji',
        file: require('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
        covers: /[\u20E3\u2194-\u2BFF\u{1F000}-\u{1FAFF}]/u,
    },
    {
        family: 'NotoSansSC',
        file: require('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
        covers: /[\u2460-\u259F\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF\u{20000}-\u{2FA1F}]/u,
    },
    {
        family: 'NotoSansKR',
        file: require('@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf'),
        covers: /[\u1100-\u11FF\u3130-\u318F\uAC00-\uD7FF]/,
    },
];
