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

/** These test nothing that differs between the two phones, so they run as one of them. */
const ALIKE = ["fieldEntry", "imports", "planning", "proposals", "reports", "session"];

const project = (platform, leftOut = []) => ({
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/test/app"],
  testMatch: ["**/*.test.ts?(x)"],
  testPathIgnorePatterns: leftOut.map((name) => `/${name}\\.test`),
  setupFilesAfterEnv: ["<rootDir>/test/app/support/setup.ts"],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
  ],
});

module.exports = {
  projects: [project("ios"), project("android", ALIKE)],
  testTimeout: 60_000,
  maxWorkers: 2,
};
