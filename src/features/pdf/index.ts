export { PdfHost } from './components/PdfHost';
export { PdfMenuRows } from './components/PdfMenuRows';
export { SnapToTextSwitch } from './components/SnapToTextSwitch';
export { useImportPdf } from './hooks/useImportPdf';
export { snapToPrint } from './utils/snapToPrint';
