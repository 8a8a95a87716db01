export { BackupRow } from './components/BackupRow';
export { BackupScreen } from './screens/BackupScreen';
