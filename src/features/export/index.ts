export { openExportSheet } from './components/ExportChoices';
