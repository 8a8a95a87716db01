import { childPath, newTempFolder, writeFile } from '@/services/files';
import { shareFile } from '@/services/share';
import type { Trace } from './TraceRecorder';

export async function shareTrace(trace: Trace): Promise<void> {
    const path = childPath(newTempFolder(), 'stylus-trace.json');
    const oneSampleALine = JSON.stringify(trace).replaceAll('{"id"', '\n{"id"');
    await writeFile(path, new TextEncoder().encode(oneSampleALine));
    await shareFile(path, 'application/json');
}
