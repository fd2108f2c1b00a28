const { fork } = require('node:child_process');

module.exports = async function startBackend() {
  const child = fork(require.resolve('./backendProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const urls = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () => reject(new Error('The server did not start.')));
  });
  global.backendProcess = child;
  process.env.TEST_BACKEND = JSON.stringify(urls);
};
