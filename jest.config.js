// Far from UTC, and its clocks change at midnight, so careless date code fails here.
process.env.TZ = 'America/Santiago';

function project(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform['\\.[jt]sx?$'];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dist/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // The same React Compiler output as the app ships.
    transform: {
      '\\.[jt]sx?$': [
        transformer,
        {
          presets: ['babel-preset-expo'],
          caller: { ...options.caller, supportsReactCompiler: true },
        },
      ],
    },
    transformIgnorePatterns: [
      preset.transformIgnorePatterns[0].replace('(?!(', '(?!(@shopify/flash-list|'),
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      '^expo-sqlite$': '<rootDir>/testing/sqlite.ts',
      '^expo-file-system$': '<rootDir>/testing/file-system.ts',
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  };
}

module.exports = {
  // With a cold cache, a file's first test also waits for React Native to be compiled.
  testTimeout: 300_000,
  // Logic runs once; whatever differs between the phones is in a .tsx test and runs on both.
  projects: [project('ios', ['**/*.test.{ts,tsx}']), project('android', ['**/*.test.tsx'])],
};
