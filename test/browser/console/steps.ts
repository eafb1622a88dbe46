import { readFile } from "node:fs/promises"

import { expect, type Page } from "@playwright/test"

import { expectAccessible, expectNoOverflow, screenshot } from "../support/checks"
import { button } from "../support/steps"

export const openPage = (page: Page, name: string) =>
  page.getByRole("navigation").getByRole("link", { name, exact: true }).click()

export async function look(page: Page, name: string) {
  await screenshot(page, `console-${name}`)
  await expectAccessible(page)
  await expectNoOverflow(page)
}

/** Fills in the page that a newcomer lands on, and returns the join code. */
export async function createOrganisation(
  page: Page,
  { ownName = "", name = "Harbour Events", timezone = "Europe/London", currency = "GBP" },
) {
  if (ownName) await page.getByLabel("Your name").fill(ownName)
  await page.getByLabel("Organisation name").fill(name)
  await page.getByLabel("Time zone").selectOption(timezone)
  await page.getByLabel("Currency").selectOption(currency)
  await button(page, "Create organisation").click()
  return page.getByTestId("join-code").innerText()
}

export async function addRole(page: Page, name: string, pay: string, charge = "") {
  await openPage(page, "Roles and rates")
  await button(page, "Add role").click()
  await page.getByLabel("Role name").fill(name)
  await page.getByRole("textbox", { name: /^Pay rate/ }).fill(pay)
  await page.getByRole("textbox", { name: /^Charge rate/ }).fill(charge)
  await button(page, "Save role").click()
  await expect(page.getByRole("rowheader", { name })).toBeVisible()
}

export const cellsOf = (page: Page, name: string) =>
  page.getByRole("row", { name }).locator("th, td")

export const totalsOf = (page: Page) =>
  page.getByRole("region", { name: "Totals" }).getByRole("definition")

export async function downloadFile(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Download CSV").click(),
  ])
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), "utf8") }
}
