const { once } = require('node:events');

module.exports = async function stopServerProcess() {
  globalThis.acceptanceServerProcess.disconnect();
  await once(globalThis.acceptanceServerProcess, 'exit');
};
