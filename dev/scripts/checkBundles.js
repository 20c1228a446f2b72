// Exports the iOS and Android bundles, and fails if one is too large or includes a file of dev/.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const OUTPUT_DIRECTORY = "dist";
const MAX_BUNDLE_BYTE_COUNT = 7_000_000;
const DEV_SOURCE_PATTERN = /^\/?dev\//;

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, "utf8"));
}

function checkBundle(platform, bundlePath) {
  const byteCount = fs.statSync(bundlePath).size;
  const { sources } = readJson(`${bundlePath}.map`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));

  if (!sources.includes("/App.js")) {
    throw new Error(`The ${platform} source map lacks /App.js, so its paths have another form`);
  }
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${devSources.join(", ")}`);
  }
  if (byteCount > MAX_BUNDLE_BYTE_COUNT) {
    throw new Error(`The ${platform} bundle has ${byteCount} bytes, over ${MAX_BUNDLE_BYTE_COUNT}`);
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, nothing from dev/`);
}

execFileSync("npx", ["expo", "export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
  stdio: "inherit",
  env: { ...process.env, EXPO_OFFLINE: "1" }
});

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, "metadata.json"));
for (const platform of ["ios", "android"]) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
