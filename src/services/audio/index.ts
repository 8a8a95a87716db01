export { indexStream } from './indexStream';
export { microphone } from './microphone';
export { openPlayer, type Player } from './player';
export { RESERVE_BYTES } from './reserve';
export { BIT_RATE, type Capture, type Silence, type Sound } from './types';
