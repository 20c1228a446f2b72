const os = require("node:os");

const DEVELOPMENT_DEFAULTS = {
  DATABASE_URL: "postgres:///crayday",
  REDIS_URL: "redis://localhost:6379/0",
  API_PORT: "8000",
  EXPO_PORT: "8081"
};
const TEST_DEFAULTS = {
  DATABASE_URL: "postgres:///crayday_test",
  REDIS_URL: "redis://localhost:6379/1",
  API_PORT: "8010",
  EXPO_PORT: "8091"
};

/** Reads the stack's addresses. With isTest, each variable's name has the prefix TEST_. */
function readOptions({ isTest }) {
  const readVariable = (name) =>
    isTest
      ? process.env[`TEST_${name}`] || TEST_DEFAULTS[name]
      : process.env[name] || DEVELOPMENT_DEFAULTS[name];
  const apiPort = readVariable("API_PORT");
  const expoPort = readVariable("EXPO_PORT");
  return {
    isTest,
    databaseUrl: readVariable("DATABASE_URL"),
    redisUrl: readVariable("REDIS_URL"),
    apiPort,
    expoPort,
    apiUrl: `http://localhost:${apiPort}`,
    previewUrl: `http://localhost:${expoPort}`
  };
}

/** Returns the address at which a phone on the same network reaches this computer. */
function getNetworkAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const external = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  return external?.address ?? "localhost";
}

module.exports = { getNetworkAddress, readOptions };
