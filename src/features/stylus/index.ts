export { EraserOptions } from './components/EraserOptions';
export { FingerDrawButton } from './components/FingerDrawButton';
export { StylusRows } from './components/StylusRows';
export { useEraser } from './hooks/useEraser';
export { useInputRules } from './hooks/useInputRules';
export { StylusPadScreen } from './screens/StylusPadScreen';
export { rememberStylus } from './stores/stylusSettings';
