export { Themed } from './components/Themed';
export { SettingsTab } from './screens/SettingsTab';
