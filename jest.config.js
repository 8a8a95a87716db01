const { readdirSync } = require('node:fs');
const { parse } = require('node:path');
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Each file there stands in for the package of its name.
const standIns = readdirSync(`${__dirname}/test/standIns`).map((file) => parse(file).name);

const onPhone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
        '@shopify/react-native-skia/jestSetup.js',
        'react-native-gesture-handler/jestSetup.js',
        '<rootDir>/test/setup.ts',
    ],
    moduleNameMapper: {
        '^@/(.*)$': '<rootDir>/src/$1',
        '^@test/(.*)$': '<rootDir>/test/$1',
        [`^(${standIns.join('|')})$`]: '<rootDir>/test/standIns/$1.ts',
        '^lucide-react-native/icons/(.*)$':
            '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('(.pnpm|', '(.pnpm|@shopify|@gorhom|'),
    ),
});

module.exports = {
    // Every test runs as iOS, and those named *.phones.test.* run as Android too.
    projects: [onPhone('ios'), { ...onPhone('android'), testMatch: ['**/*.phones.test.ts?(x)'] }],
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: 2,
    testTimeout: 60_000,
};
