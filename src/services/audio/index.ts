export { microphone } from './microphone';
export { openPlayer, type Player } from './player';
export { remux } from './remux';
export { BIT_RATE, type Capture } from './types';
