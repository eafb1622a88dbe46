import type { Page } from "@playwright/test"

import type { Inbox } from "../../../backend/src/tests/support/inbox"

export const codeField = (page: Page) => page.getByRole("textbox", { name: "Six-digit code" })
export const emailField = (page: Page) => page.getByRole("textbox", { name: /^(New e|E)mail$/ })
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true })
export const wrongFor = (code: string) => (code === "111111" ? "222222" : "111111")

export async function sendCodeTo(page: Page, email: string) {
  await emailField(page).fill(email)
  await button(page, "Send code").click()
}

export async function signInAs(page: Page, inbox: Inbox, email: string) {
  await sendCodeTo(page, email)
  await codeField(page).fill(await inbox.nextCode(email))
}
