import type { AudioMark } from '@/page/model/stroke';
import type { PageTool } from '@/page/tools/tool';

// PENDING
export const LectureHost = (): null => null;
export const RecordButton = (_: { noteId: string }): null => null;
export const LectureBar = (_: { noteId: string }): null => null;
export const audioMarkAt = (_noteId: string, _epochMs: number): AudioMark | null => null;
export const usePlaybackTool = (_noteId: string): PageTool | null => null;
export const finishRecording = async (): Promise<void> => undefined;
