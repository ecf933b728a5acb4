const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const SHARED_DIRECTORIES = ["src", "domain", "assets", "node_modules"];

module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: SHARED_DIRECTORIES.map((name) => path.join(__dirname, "..", name)),
};
