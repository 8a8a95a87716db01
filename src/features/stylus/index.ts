import type { InputRules } from '@/page/input/pointer';
import type { PageTool } from '@/page/tools/tool';

// PENDING
const RULES = { sideButtonErase: true, fingerDraws: true };
const ERASER: PageTool = { begin: () => ({ extend() {}, end() {}, cancel() {} }) };
export const StylusPadScreen = (): null => null;
export const StylusRows = (): null => null;
export const FingerDrawButton = (): null => null;
export const EraserOptions = (): null => null;
export const useInputRules = (): InputRules => RULES;
export const rememberStylus = (): void => undefined;
export const useEraser = (): PageTool => ERASER;
