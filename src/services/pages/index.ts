export { openNote, saveOpenNotes, useNoteTroubles, type OpenNote } from './openNotes';
export { pageAssets, renderPage } from './renderPage';
export { saveOnLeaving } from './saveOnLeaving';
export { drawPreview } from './previews';
