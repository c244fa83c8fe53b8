import path from 'node:path';

const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  'victory-native',
  'd3-',
  'internmap',
  'lucide-react-native',
  'mobx',
  '@hookform',
  'react-hook-form',
  'i18next',
  'temporal-',
  '@noble',
  'unicode-segmenter',
];

export default {
  rootDir: path.join(import.meta.dirname, '../..'),
  // The first render transforms everything that the routes import.
  testTimeout: 600_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    rootDir: path.join(import.meta.dirname, '../..'),
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    testEnvironment: '<rootDir>/test/screens/environment.cjs',
    setupFiles: ['<rootDir>/test/screens/setup.cjs'],
    transform: {
      '\\.(m?js|tsx?)$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
  })),
};
