import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { ExportedFile } from '../../../dev/fakes/fileExporter';
import type { PlayTakeOptions } from '../../../dev/fakes/takePlayer';
import type { PreviewDevice } from '../../../dev/preview/app/previewDevice';
import type { Faults } from '../../../dev/preview/options';
import { commonText } from '../../../src/i18n/common';
import { captureFullScreen, captureScreen } from './screenshots';

const LAUNCH_TIMEOUT_MS = 60_000;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** One simulated phone that runs the app. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly variantName: string,
  ) {}

  /** Resolves once the app is mounted. Rejects at once if the page throws first. */
  async waitForLaunch(navigation: Promise<unknown>): Promise<void> {
    const timeout = LAUNCH_TIMEOUT_MS;
    await Promise.race([
      navigation.then(() => this.page.waitForFunction('window.ambitusDevice', null, { timeout })),
      this.page.waitForEvent('pageerror', { timeout }).then(error => Promise.reject(error)),
    ]);
  }

  /** Relaunches the app on the same storage, with the faults that it was opened with. */
  restart(): Promise<void> {
    return this.waitForLaunch(this.page.reload());
  }

  /** Runs `action` in the page, where it sees only the device and `argument`. */
  async evaluate<Result, Argument = undefined>(
    action: (device: PreviewDevice, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const device = await this.page.evaluateHandle(() => window.ambitusDevice!);
    return device.evaluate(
      action as (device: PreviewDevice, argument: unknown) => Result,
      argument,
    );
  }

  /** Sings the displayed steps until the take ends or pauses, or up to `options.until`. */
  playTake(options: PlayTakeOptions = {}): Promise<void> {
    return this.evaluate((device, take) => device.pcmSource.player.playTake(take), options);
  }

  /** Replaces all faults. */
  setFaults(faults: Faults): Promise<void> {
    return this.evaluate((device, value) => device.setFaults(value), faults);
  }

  readSavedFiles(): Promise<ExportedFile[]> {
    return this.evaluate(({ services }) => services.fileExporter.savedFiles);
  }

  readSharedFiles(): Promise<ExportedFile[]> {
    return this.evaluate(({ services }) => services.fileExporter.sharedFiles);
  }

  /** A string must be the button's whole accessible name. */
  pressButton(name: string | RegExp): Promise<void> {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Waits until a visible element contains `text`. */
  expectText(text: string): Promise<void> {
    return expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async openDrawerItem(name: string): Promise<void> {
    await this.pressButton(commonText.openMenu);
    await this.pressButton(name);
  }

  /** Writes build/screenshots/<size>/<name>.png once the screen is still. */
  captureScreen(name: string): Promise<void> {
    return captureScreen(this.page, `${this.variantName}/${name}`);
  }

  /** As `captureScreen`, with the whole length of a scrolling screen. */
  captureFullScreen(name: string): Promise<void> {
    return captureFullScreen(this.page, `${this.variantName}/${name}`);
  }

  /** Fails on a WCAG A or AA violation that axe finds. It retries while a transition runs. */
  async expectAccessible(): Promise<void> {
    await expect.poll(() => this.listAccessibilityViolations()).toEqual([]);
  }

  private async listAccessibilityViolations(): Promise<string[]> {
    const { violations } = await new AxeBuilder({ page: this.page })
      .withTags(WCAG_TAGS)
      // Both rules concern tabbing through a web page, which the phone app does not have.
      .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
      .analyze();
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  }
}
