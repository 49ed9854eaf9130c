module.exports = {
  // Stock Metro does not tell the preset that the engine is Hermes, so without
  // the profile it would also transpile syntax that Hermes supports.
  presets: [
    ['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }],
  ],
  plugins: [['module-resolver', { alias: { '@app': './app' } }]],
};
