const { execSync } = require("node:child_process");

/** Playwright's launch options for the Chromium at CHROMIUM_PATH, or else the one on PATH. */
const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? execSync("command -v chromium").toString().trim(),
  args: ["--disable-background-networking"]
};

module.exports = { launchOptions };
