module.exports = {
  presets: ["babel-preset-expo"],
  // Leaves out the parts of Paper that the app does not import.
  plugins: ["react-native-paper/babel"],
};
