export { currentThemeName, useThemeName } from './activeTheme';
export { coverColour, type ColourRole } from './colours';
export { TEXT_GROWTH, TOUCH_SIZE, TYPEFACES, useColours, type Look } from './look';
