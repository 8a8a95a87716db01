export { FocusButton } from './components/FocusButton';
export { FocusHost } from './components/FocusHost';
export { TimeTotal } from './components/TimeTotal';
export { useNoteTimer } from './hooks/useNoteTimer';
export { useToday } from './hooks/useToday';
export { FocusScreen } from './screens/FocusScreen';
export { formatDuration } from './utils/formatDuration';
export { reportActivity } from './utils/noteTimer';
export { loadWeek, type StudyWeek, type Weekday } from './utils/week';
