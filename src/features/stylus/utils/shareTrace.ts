import { childPath, newTempFolder, writeFile } from '@/services/files';
import { shareFile } from '@/services/share';
import type { Trace } from './TraceRecorder';

export async function shareTrace(trace: Trace): Promise<void> {
    const path = childPath(newTempFolder(), 'stylus-trace.json');
    await writeFile(path, new TextEncoder().encode(JSON.stringify(trace)));
    await shareFile(path, 'application/json');
}
