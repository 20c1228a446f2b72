// Runs the API, the worker and Expo until Ctrl-C. With --test, runs Playwright's own stack.
const { once } = require("node:events");
const fs = require("node:fs");
const net = require("node:net");
const path = require("node:path");
const { setTimeout: sleep } = require("node:timers/promises");
const { parseArgs } = require("node:util");

const {
  PYTHON_PATH,
  buildApiCommand,
  buildExpoCommand,
  buildPythonCommand,
  buildWorkerCommand,
  getDataDirectory
} = require("./commands");
const { readOptions } = require("./options");
const { ProcessGroup } = require("./processGroup");

const POLL_INTERVAL_MS = 200;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function isPortListening(port) {
  const socket = net.connect(Number(port), "127.0.0.1");
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function checkPrerequisites(options) {
  if (!fs.existsSync(PYTHON_PATH)) {
    exitWithMessage("The server's packages are missing. Run: poetry -C server install");
  }
  const ports = { API_PORT: options.apiPort, EXPO_PORT: options.expoPort };
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortListening(port)) {
      const variableName = options.isTest ? `TEST_${name}` : name;
      exitWithMessage(`Port ${port} is in use. Stop its process, or set ${variableName}.`);
    }
  }
}

/** Fills the engine's kernel cache first, or every worker process would compile it at once. */
async function startWorker(processes, options) {
  await processes.runCommand(buildPythonCommand(options, "dev.warm_up"));
  processes.startService(buildWorkerCommand(options));
}

async function runStack() {
  const { values } = parseArgs({ options: { test: { type: "boolean", default: false } } });
  const options = readOptions({ isTest: values.test });
  await checkPrerequisites(options);
  fs.mkdirSync(getDataDirectory(options), { recursive: true });

  const processes = new ProcessGroup({ isDetached: !options.isTest });
  await processes.runTask(buildPythonCommand(options, "dev.prepare"));
  processes.startService(buildApiCommand(options));
  if (options.isTest) {
    await startWorker(processes, options);
  } else {
    await processes.runTask(buildPythonCommand(options, "dev.seed", "accounts"));
    startWorker(processes, options).then(() =>
      processes.runCommand(buildPythonCommand(options, "dev.seed", "diaries"))
    );
  }
  while (!(await isPortListening(options.apiPort))) await sleep(POLL_INTERVAL_MS);

  console.log(`API:     ${options.apiUrl}/api/v1`);
  console.log(`Preview: ${options.previewUrl}`);
  console.log(`Mail:    ${path.join(getDataDirectory(options), "mail")}`);
  processes.startService(buildExpoCommand(options));
}

runStack();
