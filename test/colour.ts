// WCAG 2's and CIE's formulas, written out so that tests lean on nothing in the app.

export const rgb = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));

const linear = (colour) =>
    colour.map((byte) => (byte <= 10 ? byte / 255 / 12.92 : ((byte / 255 + 0.055) / 1.055) ** 2.4));

const weigh = (colour, weights) =>
    linear(colour).reduce((sum, value, i) => sum + value * weights[i], 0);

const LUMINANCE = [0.2126, 0.7152, 0.0722];

export const luminance = (colour) => weigh(colour, LUMINANCE);

export function contrast(a, b) {
    const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
    return (light + 0.05) / (dark + 0.05);
}

function lab(colour) {
    const [x, y, z] = [[0.4339, 0.3762, 0.1899], LUMINANCE, [0.0177, 0.1095, 0.8728]]
        .map((weights) => weigh(colour, weights))
        .map((value) => (value > 0.008856 ? Math.cbrt(value) : 7.787 * value + 16 / 116));
    return [116 * y - 16, 500 * (x - y), 200 * (y - z)];
}

export const deltaE = (a, b) => Math.hypot(...lab(a).map((value, i) => value - lab(b)[i]));
