export { LectureBar } from './components/LectureBar';
export { LectureHost } from './components/LectureHost';
export { RecordButton } from './components/RecordButton';
export { usePlaybackTool } from './hooks/usePlaybackTool';
export { closePlayback } from './stores/playback';
export { audioMarkAt, finishRecording } from './stores/recorder';
