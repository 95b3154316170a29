const { background } = require("./src/theme/tokens.json");

module.exports = {
  expo: {
    name: "Grouped Mail",
    slug: "grouped-mail",
    backgroundColor: background,
    web: { bundler: "metro", output: "single" },
  },
};
