import { create } from 'zustand';
import type { Silence } from '@/services/audio';

export type Notice =
    | 'denied'
    | 'noRoom'
    | 'notStarted'
    | 'foregroundOnly'
    | 'resumed'
    | 'storageFull'
    | 'cutShort'
    | 'tooLong'
    | 'stoppedOutside'
    | 'recovered'
    | 'nothingRecorded'
    | 'notSaved'
    | 'unplayable';

export interface Mishap {
    readonly notice: Notice | null;
    readonly silence: Silence | null;
}

/** What last went wrong. It stays until dismissed, since it often happens behind a locked screen. */
export const useNotice = create<Mishap>(() => ({ notice: null, silence: null }));

export function setNotice(notice: Notice | null, silence: Silence | null = null): void {
    useNotice.setState({ notice, silence });
}
