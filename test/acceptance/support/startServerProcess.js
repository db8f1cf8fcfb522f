const { fork } = require('node:child_process');
const path = require('node:path');

module.exports = async function startServerProcess() {
  const serverProcess = fork(path.join(__dirname, 'serverProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.acceptanceServerProcess = serverProcess;
  process.env.ACCEPTANCE_API_URL = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', exitCode =>
      reject(new Error(`The acceptance server exited with code ${exitCode}`)),
    );
  });
};
