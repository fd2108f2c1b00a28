import { SECOND } from '@doorpost/domain';
import { join } from 'node:path';
import { SettingsError } from '../../server/src/settings';
import { startRig } from '../browser/rig';
import { runCommand } from '../command';
import { capture } from './capture';
import { assembleCast } from './cast';
import { listShots } from './shots';

const FOLDER = join(__dirname, '../../screenshots');

void runCommand(async keep => {
  const filter = new RegExp(process.argv.slice(2).join('|'));
  const shots = listShots().filter(({ name }) => filter.test(name));
  if (shots.length === 0) {
    throw new SettingsError(`No scene’s name matches ${filter}.`);
  }

  const rig = await startRig(keep, 30 * SECOND);
  const cast = await assembleCast(rig.backend);
  for (const shot of shots) {
    const file = `${shot.name}.png`;
    const problems = await capture(rig, cast, shot, join(FOLDER, file));
    console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} screenshots/${file}`);
    for (const problem of problems) {
      console.log(`     ${problem}`);
      process.exitCode = 1;
    }
  }
});
