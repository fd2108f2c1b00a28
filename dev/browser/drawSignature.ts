import type { Locator } from 'playwright-core';

const STEPS = 48;

/** Draws three loops across the pad with the mouse. */
export async function drawSignatureOn(pad: Locator): Promise<void> {
  await pad.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await pad.hover();
  const box = await pad.boundingBox();
  if (!box) {
    throw new Error('The signature pad is not visible.');
  }
  const { mouse } = pad.page();
  const moveTo = (part: number): Promise<void> => {
    const turn = part * 6 * Math.PI;
    return mouse.move(
      box.x + box.width * (0.15 + 0.7 * part + 0.1 * Math.sin(turn)),
      box.y + box.height * (0.5 + (0.28 - 0.18 * part) * Math.cos(turn)),
    );
  };

  await moveTo(0);
  await mouse.down();
  for (let step = 1; step <= STEPS; step++) {
    await moveTo(step / STEPS);
  }
  await mouse.up();
}
