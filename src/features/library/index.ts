export { NotebookCard } from './components/FolderCard';
export { startNewNotebook } from './components/NotebookSheet';
export { NoteCard } from './components/NoteCard';
export { NotePicture } from './components/NotePicture';
export { ContentsScreen } from './screens/ContentsScreen';
export { LibraryTab } from './screens/LibraryTab';
