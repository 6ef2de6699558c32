module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Syntax that zod and compute-engine ship and the preset leaves alone.
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
  ],
};
