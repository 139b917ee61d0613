import type { Locator, Page } from '@playwright/test';

const SWIPE_DISTANCE = 140;
const DRAG_STEP_COUNT = 10;

/** A row's name starts with its day and time. */
export function getIntakeRows(page: Page): Locator {
  return page.getByRole('button', { name: /^[\w ]+, \d\d:\d\d\. / });
}

/** Waits until `element` is still and uncovered, then returns a function for points on its midline. */
async function locateMidline(element: Locator) {
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  return (fraction: number) => ({ x: x + fraction * width, y: y + height / 2 });
}

async function drag(page: Page, from: { x: number; y: number }, toX: number): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(toX, from.y, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}

export async function swipeRowLeft(row: Locator): Promise<void> {
  const start = (await locateMidline(row))(0.8);
  await drag(row.page(), start, start.x - SWIPE_DISTANCE);
}

/** Drags across the chart between two fractions of its width. */
export async function dragAcrossChart(page: Page, from: number, to: number): Promise<void> {
  const getPoint = await locateMidline(page.getByRole('slider'));
  await drag(page, getPoint(from), getPoint(to).x);
}

/** Taps the chart at `fraction` of its width. */
export async function touchChart(page: Page, fraction: number): Promise<void> {
  const { x, y } = (await locateMidline(page.getByRole('slider')))(fraction);
  await page.mouse.click(x, y);
}

/** Opens Compare from History for the two newest intakes. */
export async function compareNewestIntakes(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Compare', exact: true }).click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('button', { name: 'Compare the two selected intakes' }).click();
}
