import { worked } from "../../../backend/src/tests/shifts/shiftSteps"
import { ok } from "../../../backend/src/tests/support/http"
import { expect, test } from "../support/fixtures"
import { button } from "../support/steps"
import { look } from "./steps"

for (const width of [1024, 320]) {
  test(`no page of the web app scrolls sideways at ${width} px`, async ({ world, open }) => {
    const org = await world.org({ staff: ["Alexandra Sample-Featherstonehaugh"] })
    const { sheet: timesheet } = await worked(world, org, org.staff[0], {
      title: "Harbour festival gala dinner",
    })
    await ok(org.manager.post(`/timesheets/${timesheet.id}/approve`, { version: 1 }))
    const page = await open(org.manager, "/console", { viewport: { width, height: 800 } })
    const links = page.locator("nav .pages a")
    await expect(links.first()).toBeAttached()

    for (const name of await links.allTextContents()) {
      if (width < 800) await button(page, "Menu").click()
      await links.getByText(name, { exact: true }).click()
      await expect(page.getByRole("heading", { level: 1 })).toHaveText(name)
      await expect(page.getByRole("progressbar")).toHaveCount(0)
      await look(page, `${name.toLowerCase().replaceAll(" ", "-")}-${width}`)
      const sideways = await page.evaluate(() =>
        [...document.querySelectorAll(".layout, .main, .table-frame")]
          .filter((box) => box.scrollWidth > box.clientWidth + 1)
          .map((box) => box.className),
      )
      expect([name, sideways]).toEqual([name, []])
    }
  })
}
