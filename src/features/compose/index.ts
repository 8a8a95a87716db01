export { useCompose, type ComposeTool } from './hooks/useCompose';
