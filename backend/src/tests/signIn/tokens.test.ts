import { createHash, randomUUID } from "node:crypto"

import { DAY, HOUR } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { signInSteps, otherThan, tablesHolding } from "./signInSteps"

const world = sharedWorld()

const statusOf = async (token: string) => (await world.withToken(token).get("/me")).status

describe("a token", () => {
  it("is 256 bits, and is not stored or logged", async () => {
    const { token } = await signInSteps(world).signIn()
    expect(Buffer.from(token, "base64url")).toHaveLength(32)
    expect(await tablesHolding(world, token)).toEqual([])
    expect(JSON.stringify(world.logs)).not.toContain(token)
  })

  it("ends after 90 idle days", async () => {
    const [used, idle] = [await signInSteps(world).signIn(), await signInSteps(world).signIn()]
    world.clock.advance(90 * DAY - 1)
    expect(await statusOf(used.token)).toBe(200)
    world.clock.advance(1)
    expect([await statusOf(used.token), await statusOf(idle.token)]).toEqual([200, 401])
    await world.runJobs("sweep tokens")
    const left = await world.db.session.findMany({ select: { userId: true } })
    expect(left).toEqual([{ userId: used.user.id }])
  })

  it("ends after a year, however much it is used", async () => {
    const { token } = await signInSteps(world).signIn()
    for (let visits = 0; visits < 7; visits++) {
      world.clock.advance(52 * DAY)
      expect(await statusOf(token)).toBe(200)
    }
    world.clock.advance(DAY)
    expect(await statusOf(token)).toBe(401)
  })

  it("ends at sign-out with its sockets and push token, and no other device's", async () => {
    const phone = await world.person()
    const tablet = await world.device(phone)
    await ok(phone.put("/me/push-token", { token: "push-phone" }))
    const [ended, kept] = [await phone.socket(), await tablet.socket()]
    await ok(phone.post("/auth/sign-out"))
    expect(await ended.closed).toBe(4401)
    expect(await statusOf(phone.token)).toBe(401)
    await kept.next("data.changed", ({ topics }) => topics.includes("devices"))
    expect((await ok(tablet.get("/me"))).user.pushTokens).toEqual([])
  })

  it("can be ended by its digest, which cannot sign anyone in", async () => {
    const { token } = await world.person()
    const tokenDigest = createHash("sha256").update(token).digest("hex")
    expect(await statusOf(tokenDigest)).toBe(401)
    await ok(world.api.post("/auth/revoke", { tokenDigest }))
    await ok(world.api.post("/auth/revoke", { tokenDigest }))
    expect(await statusOf(token)).toBe(401)
  })
})

describe("a lost reply", () => {
  async function signedIn() {
    const steps = signInSteps(world)
    const [right, key] = [await steps.code(), randomUUID()]
    return { ...steps, right, key, lost: await ok(steps.verify(right, key)) }
  }

  it("is made good within 2 minutes by a token that replaces the lost one", async () => {
    const { verify, right, key, lost } = await signedIn()
    const socket = await world.socket(lost.token)
    world.clock.advance(120_000)
    const { token, user } = await ok(verify(right, key))
    expect(user).toEqual(lost.user)
    expect([await statusOf(lost.token), await statusOf(token)]).toEqual([401, 200])
    expect(await socket.closed).toBe(4401)
    expect(await world.db.session.count({ where: { userId: user.id } })).toBe(1)
    world.clock.advance(1)
    expect((await verify(right, key)).body.error.code).toBe("code_expired")
  })

  it("needs the same key and the same code", async () => {
    const { verify, right, key, lost } = await signedIn()
    const replies = [
      await verify(right),
      await verify(right, "k"),
      await verify(otherThan(right), key),
    ]
    expect(replies.map(({ status }) => status)).toEqual([422, 422, 422])
    expect(await statusOf(lost.token)).toBe(200)
  })

  it("gives someone who knows the key only five guesses at the code", async () => {
    const { verify, right, key } = await signedIn()
    for (let tries = 0; tries < 5; tries++) await verify(otherThan(right), key)
    expect((await verify(right, key)).status).toBe(422)
  })

  it("does not bring back a session that was signed out", async () => {
    const { verify, right, key, lost } = await signedIn()
    await ok(world.withToken(lost.token).post("/auth/sign-out"))
    expect((await verify(right, key)).body.error.code).toBe("code_expired")
  })

  it("does not charge twice for one wrong code", async () => {
    const { code, verify } = signInSteps(world)
    const right = await code()
    const left = async (guess: string, key: string) =>
      (await verify(guess, key)).body.error.attemptsLeft
    const wrong = otherThan(right)
    expect([await left(wrong, "a"), await left(wrong, "a"), await left(wrong, "b")]).toEqual([
      4, 4, 3,
    ])
    expect(await left(otherThan(right, wrong), "b")).toBe(2)
  })
})

describe("devices", () => {
  it("are listed with this one first, then by last use, a page at a time", async () => {
    const { email, code } = signInSteps(world)
    const { token, user } = await ok(
      world.api.post("/auth/verify", { email, code: await code(), deviceName: " Pixel  8 " }),
    )
    const [old, recent] = [await world.device(user, "Old"), await world.device(user, "Recent")]
    world.clock.advance(HOUR)
    await recent.get("/me")
    const usedAt = world.clock.now().toISOString()
    world.clock.advance(HOUR)
    const phone = world.withToken(token)
    const first = await ok(phone.get("/me/devices?limit=2"))
    expect(first.items).toMatchObject([
      { name: "Pixel 8", current: true },
      { name: "Recent", current: false, lastUsedAt: usedAt },
    ])
    expect(await ok(phone.get(`/me/devices?cursor=${first.nextCursor}`))).toMatchObject({
      items: [{ name: "Old" }],
      nextCursor: null,
    })
    expect(JSON.stringify(first)).not.toContain(old.token)
  })

  it("leave the list when they expire", async () => {
    const ada = await world.person()
    world.clock.advance(90 * DAY)
    const tablet = await world.device(ada, "Tablet")
    expect((await ok(tablet.get("/me/devices"))).items).toMatchObject([{ name: "Tablet" }])
  })

  it("are signed out one at a time, and only by their owner", async () => {
    const [phone, stranger] = [await world.person(), await world.person()]
    const tablet = await world.device(phone)
    const socket = await tablet.socket()
    const { id } = (await ok(phone.get("/me/devices"))).items[1]
    expect((await stranger.delete(`/me/devices/${id}`)).status).toBe(404)
    expect(await statusOf(tablet.token)).toBe(200)
    await ok(phone.delete(`/me/devices/${id}`))
    expect([await statusOf(phone.token), await statusOf(tablet.token)]).toEqual([200, 401])
    expect(await socket.closed).toBe(4401)
  })

  it("are all signed out but this one", async () => {
    const [phone, stranger] = [await world.person(), await world.person()]
    const others = [await world.device(phone), await world.device(phone)]
    await ok(phone.post("/me/devices/sign-out-others"))
    const statuses = [phone, ...others, stranger].map(({ token }) => statusOf(token))
    expect(await Promise.all(statuses)).toEqual([200, 401, 401, 200])
  })
})
