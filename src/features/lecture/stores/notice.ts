import { create } from 'zustand';

export type Notice =
    | 'denied'
    | 'noRoom'
    | 'notStarted'
    | 'storageFull'
    | 'tooLong'
    | 'stoppedOutside'
    | 'recovered'
    | 'nothingRecorded'
    | 'notSaved'
    | 'unplayable';

/** What last went wrong. It stays until dismissed, since it often happens behind a locked screen. */
export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

export function setNotice(notice: Notice | null): void {
    useNotice.setState({ notice });
}
