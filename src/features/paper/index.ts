export { DefaultPaperRow } from './components/DefaultPaperRow';
export { openPaperSheet } from './components/PaperSheet';
export { paperForNewNote } from './utils/defaultPaper';
