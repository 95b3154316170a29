module.exports = {
  content: { relative: true, files: ["./App.js", "./src/**/*.js"] },
  presets: [require("nativewind/preset")],
  // With the default, "media", NativeWind throws on the web when the app fixes its colour scheme.
  darkMode: "class",
  theme: { extend: { colors: require("./src/theme/tokens.json") } },
};
