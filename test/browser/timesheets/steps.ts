import type { Page } from "@playwright/test"

/** Counts the taps that the page itself receives. */
export async function countTaps(page: Page) {
  let taps = 0
  await page.exposeFunction("tapped", () => void taps++)
  await page.evaluate("addEventListener('pointerdown', () => tapped(), true)")
  return () => taps
}
