// These packages ship ES modules only.
const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nanoid',
  'tinybase',
  '@noble',
  'lucide-react-native',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${transformedPackages.join('|')}))`,
  '/@react-native/babel-preset/',
];

function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns,
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeViews.ts'],
  };
}

// Worker processes inherit the zone. `npm run test:time-zones` overrides it for the date rules.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'America/Toronto';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,test,scripts,plugins}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/native/'],
      transformIgnorePatterns,
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
