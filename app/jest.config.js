/** Packages that ship ES modules, JSX or TypeScript, which Metro would transform too. */
const UNBUILT = [
  '@?react-native[^/]*',
  '@react-navigation',
  'lucide-react-native',
  'ky',
  'marked',
  'github-slugger',
  '@cortex-js',
];

module.exports = {
  globalSetup: '<rootDir>/test/startServer.ts',
  globalTeardown: '<rootDir>/test/stopServer.ts',
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    setupFiles: ['<rootDir>/test/noNavigator.ts'],
    testMatch: ['<rootDir>/test/*.test.tsx'],
    transform: {
      '\\.(m?js|tsx?)$': ['babel-jest', { configFile: `${__dirname}/babel.config.js` }],
    },
    transformIgnorePatterns: [`node_modules/(?!(${UNBUILT.join('|')})/)`],
  })),
};
