const { expo } = require("../app.json");

// The root configuration with its relative paths rebased, plus the browser preview.
const rebased = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...rebased,
  platforms: [...expo.platforms, "web"],
  web: { favicon: rebased.icon },
};
