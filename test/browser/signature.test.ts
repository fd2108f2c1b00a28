import { MAX_SIGNATURE_BASE64_LENGTH } from '@doorpost/domain';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';
import {
  drawSignatureOn,
  SIGNATURE_PATH,
} from '../../dev/browser/drawSignature';
import { PEOPLE } from '../../dev/demo/people';
import { anOrganization, aPhoneOf, demoMember, thePreview } from './rig';

const WHITE = [255, 255, 255, 255];
const CORNERS = [0, 1].flatMap(x => [0, 1].map(y => ({ x, y })));

const press = (where, name) => where.getByRole('button', { name }).click();

async function signInWithMailedCode({ panel, app }, { displayName, email }) {
  await app.getByLabel('E-mail address').waitFor();
  await press(panel, displayName);
  await press(app, 'Send code');
  await app.getByLabel('Sign-in code').first().waitFor();
  await panel.getByText(`Mail to ${email}`).waitFor();
  await press(panel, 'Type it in');
}

async function reportAtLindenCourt({ panel, app }, signerName) {
  await press(app, 'Scan facility tag');
  await press(panel, 'Linden Court');
  await app
    .getByRole('checkbox', { name: 'Clear the gutters' })
    .first()
    .click();
  await press(app, 'Sign & submit');
  await app.getByRole('radio', { name: 'Customer' }).click();
  await app.getByLabel('Signer’s name').fill(signerName);
  await drawSignatureOn(app.getByLabel('Signature pad'));
  await press(app, 'Submit');
  await app.getByText('0 unsent').waitFor();
}

/** The image that `admin` finds in the newest report of Linden Court, in base64. */
async function signatureShownTo(admin, signerName) {
  const phone = await aPhoneOf(admin);
  await phone.tap('Reports');
  await phone.tap('Linden Court');
  const source = await phone
    .field(`Signature of ${signerName}`)
    .locator('img')
    .getAttribute('src');
  return source.replace('data:image/png;base64,', '');
}

/** `x` and `y` run from 0 to 1. */
function coloursAt(points, pngBase64) {
  const { width, height, data } = PNG.sync.read(
    Buffer.from(pngBase64, 'base64'),
  );
  return points.map(({ x, y }) => {
    const pixel =
      Math.round(y * (height - 1)) * width + Math.round(x * (width - 1));
    return [...data.subarray(pixel * 4, pixel * 4 + 4)];
  });
}

function inkedShareOfPath(pngBase64) {
  const inked = coloursAt(SIGNATURE_PATH, pngBase64).filter(
    ([red, , , alpha]) => red < 128 && alpha === 255,
  );
  return inked.length / SIGNATURE_PATH.length;
}

test('a signature drawn after signing in with the mailed code is the image in the administrator’s detail', async () => {
  const preview = await thePreview();
  await signInWithMailedCode(preview, PEOPLE.mara);
  await reportAtLindenCourt(preview, 'Ingrid Sandberg');

  const image = await signatureShownTo(
    await demoMember(PEOPLE.daniel),
    'Ingrid Sandberg',
  );

  expect(inkedShareOfPath(image)).toBeGreaterThan(0.8);
  expect(coloursAt(CORNERS, image)).toEqual(CORNERS.map(() => WHITE));
  expect(image.length).toBeLessThanOrEqual(MAX_SIGNATURE_BASE64_LENGTH);
});

test('the strokes keep their place when the phone is turned before Submit', async () => {
  const { caretaker, owner } = await anOrganization();
  const phone = await aPhoneOf(caretaker);
  await phone.scan();
  await phone.tap('Replace stairwell bulbs');
  await phone.sign('Jonas Weller');

  await phone.rotate();
  await phone.tap('Submit');
  await phone.see('0 unsent');

  expect(
    inkedShareOfPath(await signatureShownTo(owner, 'Jonas Weller')),
  ).toBeGreaterThan(0.8);
});
