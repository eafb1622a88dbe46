import { expect, type Page } from "@playwright/test"

import { inspect } from "../support/checks"
import { PHONE } from "../support/fixtures"

export const PHONES = [PHONE, { width: 320, height: 568 }]

/** `inspect` covers both widths, so a test that runs on each phone needs it only once. */
export async function inspectOnce(page: Page, name: string) {
  if (page.viewportSize()!.width === PHONE.width) await inspect(page, name)
}

export const dialog = (page: Page) => page.getByRole("dialog").last()

/** Where each text starts, from the top of the window. */
export async function topsOf(page: Page, texts: string[]) {
  const tops: number[] = []
  for (const text of texts) {
    const found = page.getByText(text, { exact: true }).filter({ visible: true }).first()
    await expect(found).toBeVisible()
    tops.push((await found.boundingBox())!.y)
  }
  return tops
}
