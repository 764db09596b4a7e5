import type { Locator } from '@playwright/test';

/** Drags horizontally across `element`, between two fractions of its width. */
export async function dragAcross(element: Locator, fromFraction: number, toFraction: number): Promise<void> {
  await element.hover();
  const { x, y, width, height } = await element.evaluate((node) => node.getBoundingClientRect());
  const { mouse } = element.page();
  await mouse.move(x + width * fromFraction, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * toFraction, y + height / 2, { steps: 8 });
  await mouse.up();
}

export function swipeLeft(element: Locator): Promise<void> {
  return dragAcross(element, 0.8, 0.2);
}
