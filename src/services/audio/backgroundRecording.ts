/** iOS asks nothing of the user: the app's audio background mode is enough. */
export async function allowBackgroundRecording(): Promise<boolean> {
    return true;
}
