import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import type {LatLng} from '../../domain/geography';

const SCREEN_SIZES = [
  {directory: 'build/screenshots/small', width: 360, height: 640},
  {directory: 'build/screenshots', width: 390, height: 844},
];
const ANIMATION_MS = 250;
// Approximates a phone's 130% font scale. Icons and map labels keep their size there too.
const LARGE_TEXT_CSS = `:is([dir='auto'], input, textarea):not([style*='font-family'], [data-testid='map'] *, [dir='auto'] *) {zoom: 1.3}`;

type Role = Parameters<Page['getByRole']>[0];

/** One device in the preview. Locators match only what is visible, not the screens underneath. */
export class Phone {
  constructor(readonly page: Page) {}

  /** A string matches any part of the accessible name. */
  getControl(name: string | RegExp, role: Role = 'button') {
    return this.page.getByRole(role, {name}).filter({visible: true}).last();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({visible: true}).last();
  }

  press(name: string | RegExp, role: Role = 'button') {
    return this.getControl(name, role).click();
  }

  enterText(label: string | RegExp, text: string) {
    return this.getControl(label, 'textbox').fill(text);
  }

  expectText(text: string | RegExp) {
    return expect(this.getText(text)).toBeVisible();
  }

  setOnline(isOnline: boolean) {
    return this.page.evaluate(value => window.oyenko!.device.isConnected.set(value), isOnline);
  }

  setPosition(coordinates: LatLng | null) {
    return this.page.evaluate(value => window.oyenko!.device.coordinates.set(value), coordinates);
  }

  async expectAccessible() {
    // Contrast is measured on the final colours, after any sheet has faded in.
    await this.page.waitForTimeout(ANIMATION_MS);
    const {violations} = await new AxeBuilder({page: this.page}).analyze();
    const seriousViolations = violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .map(({id, nodes}) => `${id}: ${nodes.map(node => node.html.slice(0, 200)).join(' | ')}`);
    expect(seriousViolations).toEqual([]);
  }

  /**
   * Writes `<screen>-<state>-<theme>.png` for both themes, again at 360 × 640 in `small/`, and once
   * with large text in `large-text/`.
   */
  async capture(screenName: string, stateName: string) {
    for (const {directory, width, height} of SCREEN_SIZES) {
      await this.page.setViewportSize({width, height});
      for (const colorScheme of ['dark', 'light'] as const) {
        await this.page.emulateMedia({colorScheme});
        await this.page.waitForTimeout(ANIMATION_MS);
        const path = `${directory}/${screenName}-${stateName}-${colorScheme}.png`;
        await this.page.screenshot({path, animations: 'disabled'});
      }
    }
    await this.setExtraCss(LARGE_TEXT_CSS);
    await this.page.waitForTimeout(ANIMATION_MS);
    const path = `build/screenshots/large-text/${screenName}-${stateName}-light.png`;
    await this.page.screenshot({path, animations: 'disabled'});
    await this.setExtraCss('');
  }

  /** An adopted style sheet, because the tracking page's security policy blocks `<style>` tags. */
  private setExtraCss(css: string): Promise<void> {
    return this.page.evaluate(async text => {
      document.adoptedStyleSheets = [await new CSSStyleSheet().replace(text)];
    }, css);
  }
}
