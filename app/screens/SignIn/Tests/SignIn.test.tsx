import { AccessibilityInfo, Platform } from "react-native"
import { press, see, type } from "@test/app/actions"
import { renderApp, renderPart } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import { SignInFlow } from "../SignInFlow"
import { askForCode, CODE_FIELD, codeField, newAddress, signIn, wrongFor } from "./signingIn"

const world = standInWorld()

const joinScreen = () => screen.findByLabelText("Join code")
const verifies = (phone) => phone.wire.requests.filter(({ line }) => line === "POST /auth/verify")

async function atCodeScreen(email = newAddress()) {
  const app = renderApp()
  return { ...app, email, code: await askForCode(world, email) }
}

test("a newcomer goes from email to code to Join, with the token in the keychain alone", async () => {
  const { phone } = renderApp()
  await type("Email", " New.Comer@Example.com ")
  await press("Send code")
  await see("new.comer@example.com")
  await type(CODE_FIELD, await world.mail.codeFor("new.comer@example.com"))
  await joinScreen()
  const saved = JSON.stringify(phone.storage.keys().map(phone.storage.read))
  expect(phone.token.stored).toHaveLength(43)
  expect(saved).not.toContain(phone.token.stored)
})

test("staff and managers land on their own homes", async () => {
  const { staff, manager } = await world.org()
  const first = renderApp()
  await signIn(world, staff[0].email)
  await see("No offers right now")
  first.kill()
  renderApp()
  await signIn(world, manager.email)
  expect(await screen.findByRole("tab", { name: /^Today/ })).toBeSelected()
})

test("a bad address is explained beside the field, and nothing is sent", async () => {
  const { phone } = renderApp()
  await type("Email", "ada@example")
  await press("Send code")
  await see("Enter an email address like name@example.com")
  expect(phone.wire.requests).toEqual([])
})

test("the code is one labelled field with a number pad, autofill and room for a paste", async () => {
  await atCodeScreen()
  expect(codeField().props).toMatchObject({
    inputMode: "numeric",
    textContentType: "oneTimeCode",
    autoComplete: Platform.OS === "android" ? "email-otp" : "one-time-code",
  })
  expect(codeField().props.maxLength).toBeUndefined()
  await type(CODE_FIELD, "47")
  expect(screen.queryByText("4")).toBeNull()
  const cells = screen.getByTestId("code-cells", { includeHiddenElements: true })
  expect(cells).toHaveTextContent("47")
  expect(cells.children).toHaveLength(6)
})

test("the sixth digit submits exactly once, however often autofill fires", async () => {
  const { phone, code } = await atCodeScreen()
  for (let length = 1; length < 6; length++) await type(CODE_FIELD, code.slice(0, length))
  expect(verifies(phone)).toHaveLength(0)
  const release = phone.wire.hold(/verify/)
  const { onChangeText } = codeField().props
  act(() => [code, code, `${code} `].forEach(onChangeText))
  fireEvent(codeField(), "submitEditing")
  await see("Checking your code…")
  release()
  await joinScreen()
  expect(verifies(phone)).toHaveLength(1)
})

test("wrong codes clear the field and are read out, and the fifth calls for a new one", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility")
  const { email, code } = await atCodeScreen()
  const field = codeField()
  for (const left of ["4 tries", "3 tries", "2 tries", "1 try"]) {
    await type(CODE_FIELD, wrongFor(code))
    const message = `That code is not right. ${left} left.`
    await screen.findByRole("alert", { name: message })
    expect(codeField()).toHaveDisplayValue("")
    if (Platform.OS === "ios") expect(announce).toHaveBeenLastCalledWith(message)
  }
  // The same field, never disabled, so the keyboard has stayed up.
  expect([codeField() === field, field.props.editable]).toEqual([true, undefined])
  await type(CODE_FIELD, wrongFor(code))
  await see("Code locked")
  expect(screen.getByRole("button", { name: /^Send a new code in \d+ s$/ })).toBeDisabled()

  await world.travel(61_000)
  await press("Send a new code")
  await see("A new code is on its way.")
  await type(CODE_FIELD, await world.mail.codeFor(email))
  await joinScreen()
})

test("an expired code says so, and offers a new one", async () => {
  const { code } = await atCodeScreen()
  await world.travel(601_000)
  await type(CODE_FIELD, code)
  await see("Code expired")
  expect(await screen.findByRole("button", { name: "Send a new code" })).toBeEnabled()
})

test("the countdown is right after time in the background", async () => {
  const { phone } = await atCodeScreen()
  expect(screen.getByRole("button", { name: /^Resend code in [56]\d s$/ })).toBeDisabled()
  phone.lifecycle.set(false)
  await world.travel(70_000)
  phone.lifecycle.set(true)
  await press("Resend code")
  await see("A new code is on its way.")
  expect(screen.getByRole("button", { name: /^Resend code in [56]\d s$/ })).toBeDisabled()
})

test("a killed app reopens on the code screen, until the code has expired", async () => {
  const { phone, kill, email } = await atCodeScreen()
  kill()
  await world.travel(30_000)
  const reopened = renderApp({ phone })
  await see(email)
  await see(/^Resend code in [123]\d s$/)
  reopened.kill()
  await world.travel(600_000)
  renderApp({ phone })
  expect(await screen.findByLabelText("Email")).toHaveDisplayValue("")
  expect(phone.storage.keys()).toEqual([])
})

test("the address can be changed, and asking again too soon leads back to the code", async () => {
  const { phone, email, code } = await atCodeScreen()
  await press("Use a different email")
  expect(await screen.findByLabelText("Email")).toHaveDisplayValue(email)
  await waitFor(() => expect(phone.storage.keys()).toEqual([]))
  await press("Send code")
  await see(/We sent a code a moment ago/)
  await type(CODE_FIELD, code)
  await joinScreen()
})

test("a link to the code screen with no code asked for leads to the email", async () => {
  renderApp({ at: "/sign-in/code" })
  expect(await screen.findByLabelText("Email")).toBeOnTheScreen()
})

const MAIL_DOWN = { status: 503, body: { error: { code: "mail_down", message: "Not sent." } } }

test.each([
  ["offline", "No connection"],
  ["timeout", "No answer"],
  ["portal", /Sign in to the Wi-Fi/],
  [MAIL_DOWN, "Email not sent"],
])(
  "asking for a code that fails with %j keeps the address for another go",
  async (fault, words) => {
    const { phone } = renderApp()
    const mend = phone.wire.fail(fault as never)
    await type("Email", newAddress())
    await press("Send code")
    await see(words)
    mend()
    await press("Send code")
    expect(await see("Check your email")).toBeOnTheScreen()
  },
)

test.each(["offline", "timeout", "server", "lostReply"] as const)(
  "a right code that meets %s is kept, and one tap then signs in",
  async (fault) => {
    const { phone, code, email } = await atCodeScreen()
    const mend = phone.wire.fail(fault, /verify/)
    await type(CODE_FIELD, code)
    await see("Try again")
    expect(codeField()).toHaveDisplayValue(code)
    mend()
    await press("Try again")
    await joinScreen()
    expect(await world.db.session.count({ where: { user: { email } } })).toBe(1)
  },
)

test("a mail that may have gone leads to the code, and another can be asked for at once", async () => {
  const { phone } = renderApp()
  const error = { ...MAIL_DOWN.body.error, codeLiveSeconds: 600 }
  phone.wire.fail({ status: 503, body: { error } }, /auth\/code/)
  await type("Email", newAddress())
  await press("Send code")
  await see(/the email may not arrive. If it does, its code works/)
  expect(screen.getByRole("button", { name: "Resend code" })).toBeEnabled()
})

test("a failed resend leaves the first code usable", async () => {
  const { phone, code } = await atCodeScreen()
  await world.travel(61_000)
  phone.wire.fail(MAIL_DOWN, /auth\/code/)
  await press("Resend code")
  await see("Email not sent")
  await type(CODE_FIELD, code)
  expect(await joinScreen()).toBeOnTheScreen()
})

test("the web app's one-page flow goes forward, back and in", async () => {
  const { store } = renderPart(<SignInFlow title="For managers" />)
  const email = newAddress()
  await see("For managers")
  const code = await askForCode(world, email)
  await press("Back")
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(email)
  await press("Send code")
  await type(CODE_FIELD, code)
  await waitFor(() => expect(store.getState().session.token).not.toBeNull())
})
