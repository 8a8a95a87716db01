export { discardPdf, takeInPdf, type ExaminedPdf, type IntakeProgress } from './intake';
export { EngineView } from './link/EngineView';
export { PdfError } from './PdfError';
export { loadPrint } from './print';
export { drawOriginal } from './original';
export { indexPdfTexts, keepPdfTextsIndexed } from './textIndex';
export { loadWords } from './words';
