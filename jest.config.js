const TRANSFORMED = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs",
  "@rnmapbox",
  "color",
  "immer",
  "react-redux",
  "toastify-react-native",
  "uuid",
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/test/app"],
  testMatch: ["**/*.test.ts?(x)"],
  setupFilesAfterEnv: ["<rootDir>/test/app/support/setup.ts"],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
  ],
});

module.exports = {
  projects: [project("ios"), project("android")],
  testTimeout: 60_000,
  maxWorkers: 2,
};
