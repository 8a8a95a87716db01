export { keepingOpen, openNote, saveOpenNotes, useNoteTroubles, type OpenNote } from './openNotes';
export { pageAssets, readSubject } from './renderPage';
export { saveOnLeaving } from './saveOnLeaving';
export { drawPreview } from './previews';
