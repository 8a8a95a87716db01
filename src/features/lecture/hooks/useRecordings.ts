import { useStored } from '@/components';
import { listRecordings, type Recording } from '@/services/database/recordings';

/** The note's recordings, oldest first. */
export function useRecordings(noteId: string): readonly Recording[] {
    return useStored(['recordings', noteId], () => listRecordings(noteId)).data ?? [];
}
