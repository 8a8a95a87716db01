export default {
    title: 'Backup and restore',
    lastBackup: 'Last full backup',
    never: 'Never',
    ago: '{{age}} ago',
    rowNever: 'No backup yet',
    rowAgo: 'Last backup {{age}} ago',

    backUpCaption: 'Keep a copy',
    backUpHelp:
        'One encrypted file holds your notebooks with their PDFs, photos and recordings. Keep it off this device, and keep it private: any copy of this app can open it.',
    create: 'Create backup',
    restoreCaption: 'Bring it back',
    restoreHelp: 'Choose a backup file. It is checked first, and nothing changes until you agree.',
    restore: 'Restore backup',

    choose: 'Choose notebooks',
    all: 'All',
    some: '{{chosen}} of {{total}}',
    notebooks_one: '{{count}} notebook',
    notebooks_other: '{{count}} notebooks',
    notes_one: '{{count}} note',
    notes_other: '{{count}} notes',
    contents: '{{notebooks}} with {{notes}}',

    planTitle: 'Restore this backup?',
    planGains: 'It brings {{contents}}.',
    planLoses: 'Replacing deletes what is on this device now: {{contents}}. That can’t be undone.',
    planEmpty: 'This device has no notebooks. Its settings and study time will be replaced.',
    replace: 'Replace library',
    merge: 'Merge into library',
    restoredSuffix: ' (restored)',
    restoredAgainSuffix: ' (restored {{attempt}})',

    lowSpace: 'Storage is low',
    lowSpaceDetail: 'This needs about {{needed}} while it works, and {{free}} is free.',
    tryAnyway: 'Try anyway',
    kilobytes: '{{size}} KB',
    megabytes: '{{size}} MB',
    gigabytes: '{{size}} GB',

    step: {
        collecting: 'Collecting your notes',
        packing: 'Packing and encrypting',
        decrypting: 'Decrypting',
        unpacking: 'Unpacking files',
        checking: 'Checking the notes',
        placing: 'Putting files in place',
        switching: 'Updating the library',
    },
    stillWorking: 'Wait for this to finish, or cancel it first.',

    created: 'Backup created',
    createdDetail: '{{name}} ({{size}})',
    missingFiles_one:
        'One PDF, photo or recording is no longer on this device, so it isn’t included.',
    missingFiles_other:
        '{{count}} PDFs, photos or recordings are no longer on this device, so they aren’t included.',
    done: { replace: 'Library restored', merge: 'Backup merged' },
    doneDetail: {
        replace: 'It now holds {{contents}}.',
        merge: 'Your library gained {{contents}}.',
    },
    damaged: 'Backup damaged or altered',
    damagedDetail:
        'This file has changed since it was made, or it isn’t a Study Notebook backup. Your library is unchanged.',
    tooNew: 'This backup is from a newer app',
    tooNewDetail: 'Update Study Notebook, then restore it again. Your library is unchanged.',
    notCreated: 'The backup couldn’t be made',
    notRestored: 'The backup couldn’t be restored',
    failedDetail:
        'Your library is unchanged. Check that the device has free space, then try again.\n{{cause}}',
} as const;
