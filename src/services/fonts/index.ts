export { bundledFonts, loadFonts } from './loadFonts';
