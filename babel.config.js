// React Native's own preset cannot compile zod 4. Expo's preset includes the worklets plugin.
module.exports = { presets: ['babel-preset-expo'] };
