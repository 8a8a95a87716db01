export default {
    appName: 'Study Notebook',
    noEngine: 'Study Notebook couldn’t load its drawing engine. Reload the page. {{cause}}',
    tabs: { Home: 'Home', Library: 'Library', Search: 'Search', Settings: 'Settings' },
    obstacle: {
        inUse: {
            title: 'Study Notebook is open in another tab',
            message: 'Only one tab can hold your library. Close the other one, then try again.',
        },
        noWebGl: {
            title: 'This browser can’t draw pages',
            message:
                'Study Notebook needs WebGL. Turn on graphics acceleration or use another browser. Your notes are untouched.',
        },
        insecure: {
            title: 'This address can’t store notes',
            message:
                'Browsers give storage only to https addresses and to localhost. Open Study Notebook at one of those.',
        },
        tooNew: {
            title: 'Your library needs a newer Study Notebook',
            message:
                'A later version last saved it. Update the app to open it. Nothing was changed.',
        },
        unopened: {
            title: 'Your library couldn’t be opened',
            message:
                'Nothing was changed or erased. Check that the device has free space, then try again.\n\n{{cause}}',
        },
        crashed: {
            title: 'Something went wrong',
            message: 'Your saved notes are safe.\n\n{{cause}}',
        },
    },
} as const;
