module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Metro tells the preset that the engine is Hermes, but Jest does not. Without this, tests would
    // run classes and async functions rewritten into slower code that no phone gets.
    test: { presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]] },
  },
};
