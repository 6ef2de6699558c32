const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const repository = path.join(__dirname, '..');

// Gradle and Xcode start Metro without going through npm, so this is the one step that all builds share.
execFileSync(process.execPath, ['--import', 'tsx', 'typeset/build.ts'], {
  cwd: repository,
  stdio: 'inherit',
});

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['domain', 'typeset', 'node_modules'].map((name) => path.join(repository, name)),
});
