import { MailError } from "../../gateways/mail.gateway"
import { DAY, MINUTE } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { newAddress, signInSteps, tablesHolding } from "./signInSteps"

const world = sharedWorld()

const withKey = (email: string, deviceKey: string) =>
  signInSteps(world, email, world.api, deviceKey)

/** Gets four codes locked, which is the day's 20 wrong tries. */
async function pause(steps: ReturnType<typeof signInSteps>) {
  for (let round = 0; round < 4; round++) {
    world.clock.advance(MINUTE)
    await steps.miss(5, await steps.code())
  }
  expect((await steps.ask()).body.error.code).toBe("sign_in_paused")
}

async function owner() {
  const stranger = signInSteps(world)
  const { token, deviceKey, user } = await stranger.signIn()
  const { email } = stranger
  return {
    stranger,
    email,
    user,
    deviceKey,
    api: world.withToken(token),
    own: withKey(email, deviceKey),
  }
}

describe("a device with a key", () => {
  it("signs in again after a sign-out, while a stranger has the address paused", async () => {
    const { stranger, own, api, deviceKey } = await owner()
    await ok(api.post("/auth/sign-out"))
    await pause(stranger)
    expect((await own.signIn()).deviceKey).toBe(deviceKey)
    expect((await stranger.ask()).body.error.code).toBe("sign_in_paused")
  })

  it("has codes and tries that a stranger can neither use nor spend", async () => {
    const { stranger, own } = await owner()
    const code = await own.code()
    await stranger.miss(5, await stranger.code(), code)
    expect((await stranger.verify(code)).status).toBe(429)
    expect((await own.miss(1, code))[0].attemptsLeft).toBe(4)
    await ok(own.verify(code))
  })

  it("has the usual limits of its own, which leave other devices alone", async () => {
    const { stranger, own, api } = await owner()
    await pause(own)
    await stranger.signIn()
    await ok(api.delete("/me/sign-in-pause"))
    await own.signIn()
  })

  it("is picked out of a shared device's keys, and accepts a code asked for without it", async () => {
    const [ada, bo] = [await owner(), await owner()]
    const shared = withKey(ada.email, `${bo.deviceKey},${ada.deviceKey}`)
    expect((await ok(shared.verify(await ada.stranger.code()))).deviceKey).toBe(ada.deviceKey)
  })
})

describe("a key", () => {
  const isGood = async (email: string, deviceKey: string) => {
    const { deviceKey: given } = await withKey(email, deviceKey).signIn()
    return given === deviceKey
  }

  it("is no token, is stored only as a hash, and is good for one address", async () => {
    const [ada, bo] = [await owner(), await owner()]
    expect((await world.withToken(ada.deviceKey).get("/me")).status).toBe(401)
    expect(await tablesHolding(world, ada.deviceKey)).toEqual([])
    await pause(ada.stranger)
    for (const key of [bo.deviceKey, "made-up"]) {
      expect((await withKey(ada.email, key).ask()).body.error.code).toBe("sign_in_paused")
    }
  })

  it("ends when its device is signed out from another, alone or with all the others", async () => {
    const { stranger, email, api, deviceKey } = await owner()
    const lost = await stranger.signIn()
    const [, { id }] = (await ok(api.get("/me/devices"))).items
    await ok(api.delete(`/me/devices/${id}`))
    expect(await isGood(email, lost.deviceKey)).toBe(false)

    const old = await stranger.signIn()
    await ok(world.withToken(old.token).post("/auth/sign-out"))
    await ok(api.post("/me/devices/sign-out-others"))
    expect([await isGood(email, old.deviceKey), await isGood(email, deviceKey)]).toEqual([
      false,
      true,
    ])
  })

  it("ends with a change of address, which a stranger's pause does not block", async () => {
    const { stranger, email, api, user } = await owner()
    await pause(stranger)
    await ok(api.post("/me/email/old-code"))
    const { proof } = await ok(api.post("/me/email/proof", { code: world.mail.codeFor(email) }))
    const next = { email: newAddress(), proof }
    await ok(api.post("/me/email/new-code", next))
    await ok(api.put("/me/email", { ...next, code: world.mail.codeFor(next.email) }))
    expect(await world.db.deviceKey.count({ where: { userId: user.id } })).toBe(0)
  })

  it("is replaced when the reply that carried it was lost", async () => {
    const { email, code, verify } = signInSteps(world)
    const right = await code()
    const [lost, repeated] = [await ok(verify(right, "k")), await ok(verify(right, "k"))]
    expect(await isGood(email, repeated.deviceKey)).toBe(true)
    expect(await isGood(email, lost.deviceKey)).toBe(false)
  })
})

it("lets a signed-in device lift its own address's pause, three times a day", async () => {
  const [{ stranger, api }, other] = [await owner(), await owner()]
  for (const status of [200, 200, 200, 429]) {
    await pause(stranger)
    await ok(other.api.delete("/me/sign-in-pause"))
    expect((await stranger.ask()).body.error.message).toContain("can lift the pause")
    expect((await ok(api.get("/me/sign-in-pause"))).pausedSeconds).toBeGreaterThan(86_000)
    expect((await api.delete("/me/sign-in-pause")).status).toBe(status)
  }
})

it("tells the account's other devices of a new device, and not of a known one", async () => {
  const [ada] = (await world.org()).staff
  const socket = await ada.socket()
  const { deviceKey } = await signInSteps(world, ada.email).signIn()
  await socket.next("data.changed", ({ topics }) => topics.includes("devices"))
  await socket.next("notification.new", ({ notification }) => notification.type === "newDevice")
  await withKey(ada.email, deviceKey).signIn()
  const { items } = await ok(ada.get("/notifications"))
  expect(items.filter(({ type }) => type === "newDevice")).toHaveLength(1)
  await socket.close()
})

describe("a refusal to send a code", () => {
  it("says whether one still works", async () => {
    const { ask, code, miss } = signInSteps(world)
    const right = await code()
    world.clock.advance(10_000)
    expect((await ask()).body.error).toMatchObject({ codeLiveSeconds: 590, retryAfterSeconds: 50 })
    await miss(5, right)
    const { error } = (await ask()).body
    expect([error.code, error.codeLiveSeconds]).toEqual(["resend_too_soon", 0])
    expect(error.message).toContain("No code works now. You can ask for a new one in 50 seconds.")
  })

  it("keeps the last delivered code through any number of doubtful mails", async () => {
    const { ask, code, verify } = signInSteps(world)
    const delivered = await code()
    world.clock.advance(MINUTE)
    world.mail.failure = new MailError("down", "no answer", true)
    for (let tries = 0; tries < 3; tries++) expect((await ask()).status).toBe(503)
    await ok(verify(delivered))
  })

  it("names no longer a wait after the clock was a year ahead", async () => {
    const { ask, code } = signInSteps(world)
    world.clock.advance(365 * DAY)
    await code()
    world.clock.advance(-365 * DAY)
    expect((await ask()).body.error.retryAfterSeconds).toBe(60)
    world.clock.advance(MINUTE)
    await ok(ask())
  })
})
