const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const config = getDefaultConfig(__dirname);
config.watchFolders.push(
  ...["src", "core", "assets"].map((folder) => path.join(__dirname, "..", folder)),
);

module.exports = config;
