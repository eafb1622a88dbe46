import { mkdirSync } from "node:fs"
import { join } from "node:path"

import AxeBuilder from "@axe-core/playwright"
import { expect, type Page, test } from "@playwright/test"

/** Waits for fonts, and for fades and slides, which would skew a contrast check or a picture. */
async function settle(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready
    const finite = document
      .getAnimations()
      .filter((animation) => animation.effect?.getComputedTiming().endTime !== Infinity)
    await Promise.allSettled(finite.map((animation) => animation.finished))
  })
}

export async function expectAccessible(page: Page) {
  await settle(page)
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
    .analyze()
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 160)}\n${node.failureSummary}`),
  )
  expect(faults).toEqual([])
}

/**
 * No text or control may cross the window's sides, unless it is in a sideways scroller. The page's
 * own scroll width would show nothing, because React Native for Web clips what sticks out.
 */
export async function expectNoOverflow(page: Page) {
  await settle(page)
  const stickingOut = await page.evaluate(() => {
    const width = document.documentElement.clientWidth
    const inScroller = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || inScroller(element.parentElement))
    const hasText = (element: Element) =>
      [...element.childNodes].some((n) => n.nodeType === Node.TEXT_NODE && n.textContent?.trim())
    const faults = [...document.body.querySelectorAll("*")]
      .filter((element) => hasText(element) || element.matches("input, button, [role=button]"))
      .filter((element) => {
        const box = element.getBoundingClientRect()
        const outside = box.width > 1 && (box.right > width + 1 || box.left < -1)
        return (
          outside && !element.closest("[aria-hidden=true]") && !inScroller(element.parentElement)
        )
      })
      .map((element) => element.textContent?.slice(0, 80) || element.outerHTML.slice(0, 80))
    return document.documentElement.scrollWidth > width ? ["the page itself", ...faults] : faults
  })
  expect(stickingOut).toEqual([])
}

/** Saves `<name>.png` in SCREENSHOT_DIR, or else among the test's output. */
export async function screenshot(page: Page, name: string) {
  await settle(page)
  const folder = process.env.SCREENSHOT_DIR ?? test.info().outputDir
  mkdirSync(folder, { recursive: true })
  await page.screenshot({ path: join(folder, `${name}.png`) })
}

/** Checks access, then checks the fit and takes a picture at the present width and at 320. */
export async function inspect(page: Page, name: string) {
  const size = page.viewportSize()!
  await expectAccessible(page)
  for (const width of new Set([size.width, 320])) {
    await page.setViewportSize({ ...size, width })
    await screenshot(page, `${name}-${width}`)
    await expectNoOverflow(page)
  }
  await page.setViewportSize(size)
}
