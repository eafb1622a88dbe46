import { randomUUID } from "node:crypto"

import { press, see, type } from "@test/app/actions"
import { screen } from "@testing-library/react-native"

export const CODE_FIELD = "Six-digit code"

export const newAddress = () => `user-${randomUUID().slice(0, 8)}@example.com`
export const wrongFor = (code: string) => (code === "111111" ? "222222" : "111111")
export const codeField = () => screen.getByLabelText(CODE_FIELD)

export async function askForCode(world: any, email: string): Promise<string> {
  await type("Email", email)
  await press("Send code")
  await see("Check your email")
  return world.mail.codeFor(email)
}

export async function signIn(world: any, email: string) {
  await type(CODE_FIELD, await askForCode(world, email))
}
