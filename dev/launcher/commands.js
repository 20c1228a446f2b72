const path = require("node:path");

const { getNetworkAddress } = require("./options");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python");

/** Returns the directory of the stack's files and mail. dev/settings.py derives the same one. */
function getDataDirectory({ databaseUrl }) {
  return path.join(ROOT_DIRECTORY, ".data", new URL(databaseUrl).pathname);
}

function buildPythonCommand(options, moduleName, ...args) {
  const networkUrl = `http://${getNetworkAddress()}:${options.apiPort}`;
  return {
    executable: PYTHON_PATH,
    args: ["-m", moduleName, ...args],
    cwd: SERVER_DIRECTORY,
    env: {
      PUBLIC_BASE_URL: options.isTest ? options.apiUrl : networkUrl,
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      REDIS_URL: options.redisUrl,
      DJANGO_SETTINGS_MODULE: "dev.settings",
      PYTHONPATH: [SERVER_DIRECTORY, ROOT_DIRECTORY].join(path.delimiter)
    }
  };
}

function buildApiCommand(options) {
  return buildPythonCommand(
    options,
    "uvicorn",
    "config.asgi:application",
    `--port=${options.apiPort}`,
    "--lifespan=off",
    "--log-level=warning",
    "--ws-max-size=4096",
    ...(options.isTest ? ["--host=127.0.0.1"] : ["--host=0.0.0.0", "--reload"])
  );
}

function buildWorkerCommand(options) {
  return buildPythonCommand(
    options,
    "celery",
    "--app=config",
    "--quiet",
    "worker",
    "--concurrency=2",
    "--without-mingle",
    "--without-gossip",
    "--beat",
    `--schedule=${path.join(getDataDirectory(options), "beat-schedule")}`
  );
}

function buildExpoCommand(options) {
  const args = [require.resolve("expo/bin/cli"), "start", "dev", `--port=${options.expoPort}`];
  return {
    executable: process.execPath,
    args: options.isTest ? [...args, "--no-dev", "--localhost"] : [...args, "--dev-client"],
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      ...(options.isTest && { EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: "1" }),
      EXPO_PUBLIC_API_PORT: options.apiPort
    },
    isInteractive: !options.isTest
  };
}

module.exports = {
  PYTHON_PATH,
  buildApiCommand,
  buildExpoCommand,
  buildPythonCommand,
  buildWorkerCommand,
  getDataDirectory
};
