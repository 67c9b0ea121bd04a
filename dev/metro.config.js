const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

// Expo reads only `main`, so the development entry is a project of its own that watches the app's source.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.resolve(__dirname, "..")] };
