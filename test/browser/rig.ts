import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { startRig } from '../../dev/browser/rig';
import { signInMember } from '../../dev/builders/members';
import { createSmallOrganization } from '../../dev/builders/organization';
import { createKeeper } from '../../dev/command';

const { keep, closeAll } = createKeeper();
let rig;

beforeAll(async () => {
  rig = await startRig(keep);
});
afterAll(closeAll);

export const anOrganization = () => createSmallOrganization(rig.backend);

export const demoMember = ({ email }) => signInMember(rig.backend, email);

export async function aPhoneOf(member) {
  const phone = await rig.openPhone(member);
  onTestFinished(() => phone.page.close());
  return phone;
}

export async function thePreview() {
  const panel = await rig.openPreview();
  onTestFinished(() => panel.close());
  return { panel, app: panel.frameLocator('iframe') };
}
