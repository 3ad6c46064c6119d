// React Native's own preset cannot compile zod 4. Expo's preset includes the worklets plugin.
// Outside Expo CLI it does not detect the engine, and would transpile the classes and async
// functions that Hermes runs natively.
module.exports = {
  presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
};
