import type { Locator, Page, Route } from 'playwright-core';
import { LINDEN_COURT, type MountedTag } from '../demo/places';
import type { World } from '../preview/world';
import { drawSignatureOn } from './drawSignature';

/** A string has to match the whole name. */
type Name = string | RegExp;

const TAPPABLE_ROLES = [
  'button',
  'tab',
  'checkbox',
  'radio',
  'switch',
  'link',
  'menuitem',
] as const;

/** Uses the app in Chromium the way a person does. Each step waits for what it needs. */
export class BrowserPhone {
  constructor(readonly page: Page) {}

  /** Taps the first control with that label or line of text. An open sheet hides those behind it. */
  async tap(name: Name): Promise<void> {
    const front = this.page.locator('body, [role=dialog]').last();
    const line = this.page.getByText(name, { exact: true });
    await TAPPABLE_ROLES.flatMap(role => [
      front.getByRole(role, { name, exact: true }),
      front.getByRole(role).filter({ has: line }),
    ])
      .reduce((either, other) => either.or(other))
      .first()
      .click();
  }

  field(label: Name): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .first();
  }

  async type(label: Name, text: string): Promise<void> {
    await this.field(label).fill(text);
  }

  /** Waits until the text, or a longer one that holds it, is on the screen. */
  async see(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async changeWorld(change: Partial<World>): Promise<void> {
    await this.page.evaluate(given => window.changeWorld(given), change);
  }

  /** Walks to the door and holds the phone to its tag. */
  async holdTag(door: MountedTag): Promise<void> {
    await this.changeWorld({ door, nextScan: 'read' });
  }

  /** From Home. */
  async scan(door: MountedTag = LINDEN_COURT): Promise<void> {
    await this.holdTag(door);
    await this.tap('Scan facility tag');
  }

  async drawSignature(): Promise<void> {
    await drawSignatureOn(this.field('Signature pad'));
  }

  /** From the editor up to, but not including, Submit. */
  async sign(signerName = 'Jonas Weller'): Promise<void> {
    await this.tap('Sign & submit');
    await this.tap('Manager');
    await this.type('Signer’s name', signerName);
    await this.drawSignature();
  }

  async rotate(): Promise<void> {
    await this.page.setViewportSize(
      await this.page.evaluate(() => ({
        width: window.innerHeight,
        height: window.innerWidth,
      })),
    );
  }

  async restart(): Promise<void> {
    await this.page.reload();
  }

  /** From now on, requests that start like `GET /reports` wait for ever. */
  async stall(request: string): Promise<void> {
    await this.intercept(request, () => {});
  }

  /** From now on, requests that start like `GET /reports` fail without an answer. */
  async drop(request: string): Promise<void> {
    await this.intercept(request, route => route.abort());
  }

  private async intercept(
    request: string,
    handle: (route: Route) => unknown,
  ): Promise<void> {
    const [method, path] = request.split(' ');
    await this.page.route(
      ({ pathname, search }) => (pathname + search).startsWith(`/api${path}`),
      route =>
        route.request().method() === method ? handle(route) : route.fallback(),
    );
  }
}
