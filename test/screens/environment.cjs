const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { DatabaseSync } = require('node:sqlite');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** Gives each test file a real server with the demo data, and the Node APIs that jest-expo replaces with mocks. */
module.exports = class ScreenEnvironment extends NativeEnvironment {
  constructor(...args) {
    super(...args);
    // Set-up files run before `setup`.
    this.global.nodeRuntime = { fetch, AbortController, WebSocket, DatabaseSync };
  }

  async setup() {
    await super.setup();
    this.serverProcess = fork(path.join(__dirname, 'demoServerProcess.ts'), { execArgv: [] });
    const [demoServer] = await once(this.serverProcess, 'message');
    this.global.CanvasKit = await initializeCanvasKit();
    this.global.nodeRuntime.demoServer = demoServer;
  }

  async teardown() {
    this.serverProcess.disconnect();
    await once(this.serverProcess, 'exit');
    await super.teardown();
  }
};
