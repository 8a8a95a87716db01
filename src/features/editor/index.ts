export { EditorScreen } from './screens/EditorScreen';
export { prepareStage } from './utils/linkStage';
