import { runCommand, untilStopped } from '../command';
import { describeBackend, startDevBackend } from './devBackend';

void runCommand(async keep => {
  const backend = await keep(startDevBackend());
  console.log(`\n${describeBackend(backend)}`);
  await untilStopped;
});
