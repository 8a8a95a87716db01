export default {
    record: 'Record',
    listen: 'Listen',
    pauseRecording: 'Pause recording',
    resumeRecording: 'Resume recording',
    stopRecording: 'Stop recording',
    phase: {
        recording: 'Recording',
        silent: 'No sound: a call or another app may have the microphone',
        paused: 'Paused',
        interrupted: 'Paused by a call or another app',
        saving: 'Saving…',
    },
    play: 'Play',
    pause: 'Pause',
    position: 'Position in the recording',
    tapToHear: 'Tap your writing to hear it.',
    write: 'Keep writing',
    recordings: 'Recordings',
    recordingName: 'Recording {{number}} · {{start}}',
    delete: 'Delete recording {{number}}',
    deleteTitle: 'Delete recording {{number}}?',
    deleteMessage: 'Your writing stays. The audio can’t be brought back.',
    openSettings: 'Open Settings',
    dismiss: 'Dismiss',
    notice: {
        denied: 'Recording a lecture needs the microphone. The audio stays on this device.',
        deniedInBrowser:
            'Recording a lecture needs the microphone. Allow it in the site settings, beside the address bar. The audio stays on this device.',
        noRoom: 'There isn’t enough free space to record. Free some, then try again.',
        notStarted:
            'Recording couldn’t start. Check the free space, and that no call or other app is using the microphone.',
        foregroundOnly:
            'Recording pauses while the screen is locked or another app is open. To let it go on, allow notifications, then record again.',
        resumed: 'Recording was paused by a call or another app, and has resumed.',
        silence:
            'The microphone gave no sound for {{length}} in all, first at {{start}}, as happens during a call. The rest is recorded, in step with your writing.',
        cutShort:
            'The end of the recording couldn’t be stored, probably because storage is full. The part before it is saved.',
        storageFull:
            'Recording stopped because storage is nearly full. What was recorded is saved.',
        tooLong: 'Recording stopped at its limit of {{hours}} hours, and is saved.',
        stoppedOutside: 'Recording was stopped from outside the app. What was recorded is saved.',
        recovered:
            'A recording was cut off before it was saved. What it caught is now in its note.',
        nothingRecorded: 'The recording ended before it had any sound, so it wasn’t kept.',
        notSaved:
            'A recording couldn’t be finished, probably because storage is full. Its audio is kept. Free some space, then play it.',
        unplayable: 'This recording can’t be played. Its file is missing or damaged.',
    },
} as const;
