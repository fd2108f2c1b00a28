import type { Page } from 'playwright-core';
import { seriousViolations } from '../browser/accessibility';
import type { Rig } from '../browser/rig';
import type { Cast } from './cast';
import type { Scene } from './scene';

const MOST_TAKES = 6;

/** Takes pictures until two in a row agree, so that nothing is caught half-way in. */
async function photographAtRest(page: Page, path: string): Promise<void> {
  let previous: Buffer | undefined;
  for (let take = 0; take < MOST_TAKES; take++) {
    const picture = await page.screenshot({ path, animations: 'disabled' });
    if (previous?.equals(picture)) {
      return;
    }
    previous = picture;
  }
}

/** Gives what went wrong. A scene that gets stuck is still photographed, to show where. */
export async function capture(
  rig: Rig,
  cast: Cast,
  { as, world, play }: Scene,
  path: string,
): Promise<string[]> {
  const member = typeof as === 'string' ? cast[as] : await as?.(rig.backend);
  const phone = await rig.openPhone(member, world);
  const { page } = phone;
  try {
    const stuck = await play(phone, rig.backend).then(
      () => [],
      (error: Error) => [error],
    );
    await page.mouse.move(0, 0);
    await photographAtRest(page, path);
    const errors = [...(await page.pageErrors()), ...stuck];
    return [
      ...errors.map(({ message }) => message),
      ...(await seriousViolations(page)),
    ];
  } finally {
    await page.close();
  }
}
