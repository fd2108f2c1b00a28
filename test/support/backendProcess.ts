import { once } from 'node:events';
import { runCommand } from '../../dev/command';
import { startThrowawayBackend } from '../../dev/server/throwawayBackend';

// The server runs outside Jest's sandbox, and ends with Jest however that ends.
void runCommand(async keep => {
  const jestEnded = once(process, 'disconnect');
  const { apiUrl, mailboxUrl } = await keep(startThrowawayBackend());
  process.send({ apiUrl, mailboxUrl });
  await jestEnded;
});
