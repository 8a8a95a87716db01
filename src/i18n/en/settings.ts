export default {
    title: 'Settings',
    subtitle: 'Everything stays on this device',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark', sepia: 'Sepia', sage: 'Sage' },
    writing: 'Writing',
    data: 'Your data',
    plan: 'Plan',
} as const;
