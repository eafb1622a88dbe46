import { expect, type Page } from "@playwright/test"

import { expectNoOverflow, inspect, screenshot } from "./checks"

/** Text that spills out of its own box. A sideways check cannot see this inside a scroller. */
function spiltText(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll("span, div[dir]")]
      .filter((text) => text.checkVisibility() && !text.closest("[aria-hidden=true]"))
      .filter((text) => {
        const box = text.getBoundingClientRect()
        const outside = box.right > window.innerWidth + 1 || box.left < -1
        return outside || (text.clientWidth > 0 && text.scrollWidth > text.clientWidth + 1)
      })
      .map((text) => text.textContent),
  )
}

/** Access and fit at 390 and 320 wide, then fit at 320 wide with text at twice its size. */
export async function inspectFully(page: Page, name: string) {
  await inspect(page, name)
  const size = page.viewportSize()!
  await page.setViewportSize({ ...size, width: 320 })
  expect(await spiltText(page)).toEqual([])
  await page.evaluate(() => (document.documentElement.style.fontSize = "200%"))
  await screenshot(page, `${name}-double`)
  await expectNoOverflow(page)
  expect(await spiltText(page)).toEqual([])
  await page.evaluate(() => (document.documentElement.style.fontSize = ""))
  await page.setViewportSize(size)
}
