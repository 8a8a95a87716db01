export { printPdf } from './printPdf';
