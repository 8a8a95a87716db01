export { openTagSheet } from './components/TagSheet';
export { SearchTab } from './screens/SearchTab';
export { TagsScreen } from './screens/TagsScreen';
