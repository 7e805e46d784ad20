// These packages resolve to ES modules or TypeScript under React Native.
const transformedPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  'lucide-react-native',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // The first test of a file also transforms the modules that load lazily.
  testTimeout: 120_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
  ],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': require
      .resolve('@gorhom/bottom-sheet/package.json')
      .replace('package.json', 'src/index.ts'),
  },
};
