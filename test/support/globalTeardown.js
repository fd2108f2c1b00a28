const { once } = require('node:events');

module.exports = async function stopBackend() {
  global.backendProcess.disconnect();
  await once(global.backendProcess, 'exit');
};
