import { runCommand, untilStopped } from './command';
import { serveLivePreview } from './preview/serve';
import { describeBackend, startDevBackend } from './server/devBackend';

void runCommand(async keep => {
  const backend = await keep(startDevBackend());
  const port = Number(process.env.PREVIEW_PORT || 5173);
  const preview = await keep(serveLivePreview(backend, port));
  console.log(`\n  Doorpost is running. Open ${preview.url}\n`);
  console.log(describeBackend(backend));
  await untilStopped;
});
