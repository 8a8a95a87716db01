export { currentThemeName, useThemeName } from './activeTheme';
export { coverColour, type ColourRole } from './colours';
export { TOUCH_SIZE, TYPEFACES, useColours, type Look } from './look';
