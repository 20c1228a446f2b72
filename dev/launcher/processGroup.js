const { spawn } = require("node:child_process");
const { once } = require("node:events");

const STOP_TIMEOUT_MS = 5000;

/** Child processes that stop together: on a signal, or when a service among them exits. */
class ProcessGroup {
  #children = new Set();
  #isDetached;
  #isStopping = false;

  /**
   * @param {{ isDetached: boolean }} options Detached children receive no signal from the
   *   terminal, whose SIGHUP would restart Celery as an orphan. Attached ones die with the
   *   launcher's process group, which is how Playwright stops it.
   */
  constructor({ isDetached }) {
    this.#isDetached = isDetached;
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
      process.on(signal, () => this.stop(0));
    }
  }

  /** Runs a command to its end, and stops the group if it fails. */
  async runTask(command) {
    const exitCode = await this.runCommand(command);
    if (exitCode !== 0) await this.stop(1);
  }

  /** Starts a command that runs until the group stops. */
  async startService(command) {
    const exitCode = await this.runCommand(command);
    await this.stop(exitCode ?? 1);
  }

  /** Terminates every child and exits the launcher. The returned promise never resolves. */
  async stop(exitCode) {
    if (this.#isStopping) return new Promise(() => {});
    this.#isStopping = true;
    setTimeout(() => this.#signalChildren("SIGKILL"), STOP_TIMEOUT_MS);
    const exits = [...this.#children].map((child) => once(child, "exit"));
    this.#signalChildren("SIGTERM");
    await Promise.all(exits);
    process.exit(exitCode);
  }

  /** Runs a command to its end and returns its exit code. */
  async runCommand({ executable, args, cwd, env, isInteractive = false }) {
    if (this.#isStopping) return null;
    const child = spawn(executable, args, {
      cwd,
      env,
      detached: this.#isDetached,
      stdio: [isInteractive ? "inherit" : "ignore", "inherit", "inherit"]
    });
    this.#children.add(child);
    const [exitCode] = await once(child, "exit");
    this.#children.delete(child);
    return exitCode;
  }

  #signalChildren(signal) {
    for (const child of this.#children) {
      process.kill(this.#isDetached ? -child.pid : child.pid, signal);
    }
  }
}

module.exports = { ProcessGroup };
