import type { Locator } from 'playwright-core';

const STEPS = 60;

/** Three loops, as fractions of the pad's width and height. */
export const SIGNATURE_PATH = Array.from({ length: STEPS + 1 }, (_, step) => {
  const part = step / STEPS;
  const turn = part * 6 * Math.PI;
  return {
    x: 0.15 + 0.7 * part + 0.1 * Math.sin(turn),
    y: 0.5 + (0.28 - 0.18 * part) * Math.cos(turn),
  };
});

export async function drawSignatureOn(pad: Locator): Promise<void> {
  await pad.evaluate(element => element.scrollIntoView({ block: 'center' }));
  // Waits until the pad has stopped moving.
  await pad.hover();
  const box = await pad.boundingBox();
  if (!box) {
    throw new Error('The signature pad is not visible.');
  }

  const { mouse } = pad.page();
  for (const [step, { x, y }] of SIGNATURE_PATH.entries()) {
    await mouse.move(box.x + box.width * x, box.y + box.height * y);
    if (step === 0) {
      await mouse.down();
    }
  }
  await mouse.up();
}
