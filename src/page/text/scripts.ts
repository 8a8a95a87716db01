/**
 * The bundled families for what a Latin face lacks, each with the characters that it is loaded for.
 * They serve typed text on web and fonts that a PDF leaves out, and are tried in this order.
 */
export const SCRIPT_COVERAGE = {
    NotoSansArabic: /[\u0600-\u08FF\uFB50-\uFDFF\uFE70-\uFEFC]/,
    NotoSansHebrew: /[\u0591-\u05F4\uFB1D-\uFB4F]/,
    NotoSansArmenian: /[\u0531-\u058F\uFB13-\uFB17]/,
    NotoSansDevanagari: /[\u0900-\u097F\uA8E0-\uA8FF]/,
    NotoSansBengali: /[\u0980-\u09FF]/,
    NotoSansGurmukhi: /[\u0A00-\u0A7F]/,
    NotoSansGujarati: /[\u0A80-\u0AFF]/,
    NotoSansOriya: /[\u0B00-\u0B7F]/,
    NotoSansTamil: /[\u0B80-\u0BFF]/,
    NotoSansTelugu: /[\u0C00-\u0C7F]/,
    NotoSansKannada: /[\u0C80-\u0CFF]/,
    NotoSansMalayalam: /[\u0D00-\u0D7F]/,
    NotoSansSinhala: /[\u0D80-\u0DFF]/,
    NotoSansThai: /[\u0E00-\u0E7F]/,
    NotoSansLao: /[\u0E80-\u0EFF]/,
    NotoSansMyanmar: /[\u1000-\u109F]/,
    NotoSansGeorgian: /[\u10A0-\u10FF\u1C90-\u1CBF]/,
    NotoSansEthiopic: /[\u1200-\u139F\u2D80-\u2DDF]/,
    NotoSansKhmer: /[\u1780-\u17FF\u19E0-\u19FF]/,
    NotoSansMath: /[\u20D0-\u20FF\u2190-\u2BFF\u{1D400}-\u{1D7FF}]/u,
    NotoEmoji: /[\u20E3\u2194-\u2BFF\u{1F000}-\u{1FAFF}]/u,
    NotoSansSC: /[\u2460-\u259F\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF\u{20000}-\u{2FA1F}]/u,
    NotoSansKR: /[\u1100-\u11FF\u3130-\u318F\uAC00-\uD7FF]/,
} as const;

export type ScriptFamily = keyof typeof SCRIPT_COVERAGE;

export const SCRIPT_FAMILIES = Object.keys(SCRIPT_COVERAGE) as ScriptFamily[];
