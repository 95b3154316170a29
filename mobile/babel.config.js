module.exports = (api) => {
  api.cache(true);
  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    plugins: [require.resolve("./plugins/importIconsByFile.js")],
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
