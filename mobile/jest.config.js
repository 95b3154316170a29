const project = (platform) => {
  // Jest warns of watch plugins inside a project.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ["<rootDir>/test/**/*.test.js"],
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
    transform: { ...preset.transform, "\\.[jt]sx?$": ["babel-jest", babelOptions(platform)] },
    moduleNameMapper: { ...preset.moduleNameMapper, "\\.css$": "<rootDir>/test/support/noStyles.js" },
    // These are published as ES modules or JSX.
    transformIgnorePatterns: [
      "/node_modules/(?!@?react-native|@?expo|@react-navigation|lucide|nativewind|@reduxjs|react-redux|immer|p-limit|yocto-queue)",
    ],
  };
};

// The config file is named so that it also covers ../common.
const babelOptions = (platform) => ({
  configFile: require.resolve("./babel.config.js"),
  caller: { name: "metro", bundler: "metro", platform },
});

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 60_000 };
