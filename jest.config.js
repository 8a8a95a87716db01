const { transformIgnorePatterns } = require('jest-expo/jest-preset');

module.exports = {
    preset: 'jest-expo',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['@shopify/react-native-skia/jestSetup.js'],
    moduleNameMapper: {
        '^@/(.*)$': '<rootDir>/src/$1',
        '^@test/(.*)$': '<rootDir>/test/$1',
        '^(expo-sqlite|expo-crypto)$': '<rootDir>/test/standIns/$1.ts',
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('(.pnpm|', '(.pnpm|@shopify|@gorhom|lucide-react-native|'),
    ),
};
