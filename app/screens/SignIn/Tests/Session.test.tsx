import { openTab, press, see } from "@test/app/actions"
import { fakeGateways } from "@test/app/fakeGateways"
import { renderApp, startRuntime } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { act, screen, waitFor } from "@testing-library/react-native"

import { callRoute } from "@/services/api/client"
import { beginSession, signOut } from "@/store/sessionThunks"
import { accountRoutes } from "@core/contract/account"

import { signIn } from "./signingIn"

const world = standInWorld()

const emailScreen = () => screen.findByLabelText("Email")
const everythingOn = (phone) =>
  JSON.stringify([
    phone.token.stored,
    phone.storage.keys().map((key) => [key, phone.storage.read(key)]),
  ])
const endedOnServer = (person) =>
  waitFor(async () => expect((await person.get("/me")).status).toBe(401))

async function signedIn(options = {}) {
  const org = await world.org({ staff: ["Ada Okafor"] })
  const [ada] = org.staff
  const app = renderApp({ as: ada, ...options })
  await see("No offers right now")
  return { ...app, org, ada }
}

async function signOutFromProfile() {
  await openTab("Profile")
  await press("Sign out")
  await emailScreen()
}

test("a signed-in start needs no network, and is signed in before anything is drawn", async () => {
  const { phone, kill, ada } = await signedIn()
  kill()
  phone.network.set(false)
  const { store } = renderApp({ phone })
  expect(store.getState().session).toMatchObject({ userId: ada.id, token: ada.token })
  expect(await see("Hello, Ada")).toBeOnTheScreen()
})

test("a 401 signs out and says why", async () => {
  const { ada } = await signedIn({ live: true })
  await (await world.device(ada)).post("/me/devices/sign-out-others")
  await emailScreen()
  expect(screen.getByText((await ada.get("/me")).body.error.message)).toBeOnTheScreen()
})

test.each([
  "server",
  "portal",
  "timeout",
  { status: 401, body: "<html>Sign in to the Wi-Fi</html>" },
  { status: 503, body: { error: { code: "database_down", message: "Down" } } },
])("%j does not sign out", async (fault) => {
  const ada = await world.person()
  const { store, phone } = startRuntime({ as: ada })
  phone.wire.fail(fault as never)
  expect((await store.dispatch(callRoute(accountRoutes.readMe, {}))).error).toBeDefined()
  expect([store.getState().session.token, phone.token.stored]).toEqual([ada.token, ada.token])
})

test("a late 401 for the last person's token does not sign the next one out", async () => {
  const [ada, bo] = [await world.person(), await world.person()]
  const { store, phone } = startRuntime({ as: ada })
  await ada.post("/auth/sign-out")
  const release = phone.wire.hold(/GET \/me/)
  const late = store.dispatch(callRoute(accountRoutes.readMe, {}))
  store.dispatch(signOut())
  store.dispatch(beginSession({ token: bo.token, userId: bo.id }))
  release()
  expect((await late).error?.kind).toBe("stale")
  expect(phone.token.stored).toBe(bo.token)
})

test("a locked keychain keeps the session, which carries on once it opens", async () => {
  const { phone, kill, ada } = await signedIn()
  kill()
  phone.token.locked = true
  const { store } = renderApp({ phone })
  await see("Hello, Ada")
  phone.token.locked = false
  act(() => phone.lifecycle.set(true))
  expect(store.getState().session.token).toBe(ada.token)
})

test("a keychain that will not store the token still lets this sign-in through", async () => {
  const phone = fakeGateways()
  phone.token.write = () => {
    throw new Error("No keystore")
  }
  renderApp({ phone })
  await signIn(world, (await world.person()).email)
  expect(await screen.findByLabelText("Join code")).toBeOnTheScreen()
})

test("a reinstall starts signed out, and ends the token that the keychain kept", async () => {
  const ada = await world.person()
  const phone = fakeGateways()
  phone.token.stored = ada.token
  renderApp({ phone })
  await emailScreen()
  expect(phone.token.stored).toBeNull()
  await endedOnServer(ada)
})

test("signing out ends the token, and leaves nothing on the phone", async () => {
  const { phone, ada } = await signedIn()
  await signOutFromProfile()
  await endedOnServer(ada)
  await waitFor(() => expect(everythingOn(phone)).toBe("[null,[]]"))
})

test("an offline sign-out leaves no token, and reaches the server after a restart", async () => {
  const { phone, kill, ada } = await signedIn()
  act(() => phone.network.set(false))
  await openTab("Profile")
  await press("Sign out")
  await see(/you cannot sign in again until you are back online/)
  await press("Sign out anyway")
  await emailScreen()
  kill()
  for (const trace of [ada.token, ada.id, ada.email, "Okafor", "Harbour"]) {
    expect(everythingOn(phone)).not.toContain(trace)
  }
  renderApp({ phone })
  await emailScreen()
  expect((await ada.get("/me")).status).toBe(200)
  act(() => phone.network.set(true))
  await endedOnServer(ada)
  await waitFor(() => expect(phone.storage.keys()).toEqual([]))
})

test("signing out with unsent text asks first, and staying keeps it", async () => {
  const { phone, ada } = await signedIn()
  const typed = `user.${ada.id}.typed.hours`
  phone.storage.write(typed, { note: "Stayed late" })
  await openTab("Profile")
  await press("Sign out")
  await see(/That will be lost/)
  await press("Stay signed in")
  expect([phone.token.stored, phone.storage.read(typed)]).toEqual([
    ada.token,
    { note: "Stayed late" },
  ])
})

test("the next person sees nothing of the last, late replies included", async () => {
  const { phone, store, org, ada } = await signedIn()
  await org.offer({ title: "Secret gala" })
  const release = phone.wire.hold(/^GET/)
  const asked = phone.wire.requests.length
  act(() => phone.socket.emit({ type: "data.changed", topics: ["offers", "me"] }))
  await waitFor(() => expect(phone.wire.requests.length).toBeGreaterThan(asked))
  await signOutFromProfile()

  const next = await world.org({ name: "Quay Catering", staff: ["Bo Chen"] })
  await signIn(world, next.staff[0].email)
  await waitFor(() => expect(store.getState().session.userId).toBe(next.staff[0].id))
  release()
  await see("Hello, Bo")
  await see("No offers right now")
  act(() => phone.lifecycle.set(false))
  for (const trace of [ada.id, "Okafor", "Secret gala", "Harbour"]) {
    expect(JSON.stringify(store.getState()) + everythingOn(phone)).not.toContain(trace)
  }
})

test("an unsynced check-in outlasts a sign-out, and is sent only as its owner", async () => {
  const org = await world.org({ staff: ["Ada Okafor", "Bo Chen"] })
  const [ada, bo] = org.staff
  const { shift, bookingId } = await org.book(ada)
  await world.travel(shift.startsAt)
  const { phone, store } = renderApp({ as: ada, at: `/shift/${shift.id}` })
  await screen.findByRole("button", { name: "Check in" })
  act(() => phone.network.set(false))
  await press("Check in")
  act(() => store.dispatch(signOut()))
  await emailScreen()
  act(() => phone.network.set(true))

  const checkIns = () => phone.wire.requests.filter(({ line }) => line.endsWith("/check-in"))
  const triedOffline = checkIns().length
  await signIn(world, bo.email)
  await see("Hello, Bo")
  await signOutFromProfile()
  expect(checkIns()).toHaveLength(triedOffline)
  await signIn(world, ada.email)
  await waitFor(async () => {
    const { checkInAt } = await world.db.booking.findUnique({ where: { id: bookingId } })
    expect(checkInAt).not.toBeNull()
  })
})
