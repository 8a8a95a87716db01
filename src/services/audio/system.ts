/** iOS pauses the recorder for a call, and ends it when a write fails. */
export const RECORDER_REPORTS_TROUBLE: boolean = true;

/** iOS asks nothing of the user: the app's audio background mode is enough. */
export async function allowBackgroundRecording(): Promise<boolean> {
    return true;
}
