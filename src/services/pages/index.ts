export { openNote, saveOpenNotes, useNoteTroubles } from './openNotes';
export { pageAssets, renderPage } from './renderPage';
export { saveOnLeaving } from './saveOnLeaving';
