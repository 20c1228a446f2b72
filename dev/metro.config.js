const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const repositoryRoot = path.resolve(__dirname, "..");
const NON_APP_DIRECTORIES = [".ci", ".data", ".git", "screenshots", "server", "test-results"];

const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
// The port is inlined into transformed code, which Metro caches across projects and runs.
config.cacheVersion = `api-port-${process.env.EXPO_PUBLIC_API_PORT}`;
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...NON_APP_DIRECTORIES.map((name) => {
    const directory = path.join(repositoryRoot, name).replace(/[^\w/]/g, "\\$&");
    return new RegExp(`^${directory}(/|$)`);
  })
];

module.exports = config;
