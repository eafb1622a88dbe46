import { expect, type Page } from "@playwright/test"

import type { Inbox } from "../../../backend/src/tests/support/inbox"

type Name = string | RegExp

export const button = (page: Page, name: Name) => page.getByRole("button", { name, exact: true })
export const field = (page: Page, name: Name) => page.getByRole("textbox", { name, exact: true })
export const tab = (page: Page, title: string) =>
  page.getByRole("tab", { name: new RegExp(`^${title}`) })
export const codeField = (page: Page) => field(page, "Six-digit code")
export const emailField = (page: Page) => field(page, /^(New e|E)mail$/)

/** Under an open sheet, the sheet's button wins. */
export const press = (page: Page, name: Name) => button(page, name).last().click()
export const openTab = (page: Page, title: string) => tab(page, title).click()

/** Screens under the top one stay in the page, hidden. */
export async function see(page: Page, text: Name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
}

export async function expectOn(page: Page, title: string, path: string) {
  await expect(tab(page, title)).toHaveAttribute("aria-selected", "true")
  await expect(page).toHaveURL(path)
}

export async function sendCodeTo(page: Page, email: string) {
  await emailField(page).fill(email)
  await button(page, "Send code").click()
}

export async function signInAs(page: Page, inbox: Inbox, email: string) {
  await sendCodeTo(page, email)
  await codeField(page).fill(await inbox.nextCode(email))
}
