import { MailError } from "../../gateways/mail.gateway"
import { clearSignInWait } from "../../services/signIn/signInWait.service"
import { DAY, HOUR, MINUTE } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { signInSteps, otherThan } from "./signInSteps"

const world = sharedWorld({ env: { RATE_LIMIT_SCALE: "1" } })

const warnings = (email: string) => world.mail.to(email).filter((m) => /paused/.test(m.subject))

/** Spends `total` misses, `each` to a code and a minute apart. Returns the last code and refusal. */
async function spendMisses(steps: ReturnType<typeof signInSteps>, total: number, each = 5) {
  const codes: string[] = []
  let errors = []
  for (let left = total; left > 0; left -= each) {
    world.clock.advance(MINUTE)
    codes.push(await steps.code())
    errors = await steps.miss(Math.min(each, left), ...codes.slice(-2))
  }
  return { code: codes.at(-1)!, error: errors.at(-1) }
}

describe("20 wrong tries in a day", () => {
  it("pause the address, say for how long, and end when the first is a day old", async () => {
    const steps = signInSteps(world)
    const { error } = await spendMisses(steps, 20)
    const wait = (DAY - 3 * MINUTE) / 1000
    expect(error).toMatchObject({ code: "code_locked", retryAfterSeconds: wait })
    const { status, body, headers } = await steps.ask()
    expect([status, body.error.code]).toEqual([429, "sign_in_paused"])
    expect(body.error.message).toContain("in 24 hours")
    expect(headers.get("retry-after")).toBe(String(wait))
    world.clock.advance(wait * 1000 - 1)
    expect((await steps.ask()).status).toBe(429)
    world.clock.advance(1)
    expect((await steps.signIn()).user.email).toBe(steps.email)
  })

  it("stop a live code from being judged, and never promise more tries than are left", async () => {
    const steps = signInSteps(world)
    const { code, error } = await spendMisses(steps, 19, 3)
    expect(error.attemptsLeft).toBe(1)
    expect((await steps.verify(otherThan(code))).body.error.code).toBe("sign_in_paused")
    expect((await steps.verify(code)).body.error.code).toBe("sign_in_paused")
  })

  it("are not forgiven by a sign-in in between", async () => {
    const steps = signInSteps(world)
    await spendMisses(steps, 15)
    world.clock.advance(MINUTE)
    await steps.signIn()
    await spendMisses(steps, 5)
    world.clock.advance(MINUTE)
    expect((await steps.ask()).body.error.code).toBe("sign_in_paused")
  })

  it("leave signed-in devices working, and tell the owner once", async () => {
    const ada = await world.person()
    const steps = signInSteps(world, ada.email)
    await spendMisses(steps, 19)
    expect(warnings(ada.email)).toHaveLength(0)
    await Promise.all([steps.miss(3), steps.miss(3), steps.ask()])
    await steps.ask()
    expect(warnings(ada.email)).toHaveLength(1)
    expect((await ada.get("/me")).status).toBe(200)
  })

  it("tell the owner later if the mail server is down at that moment", async () => {
    const steps = signInSteps(world)
    const { code } = await spendMisses(steps, 19)
    world.mail.failure = new MailError("down", "no answer")
    expect((await steps.verify(otherThan(code))).status).toBe(429)
    world.mail.failure = undefined
    await steps.ask()
    expect(warnings(steps.email)).toHaveLength(1)
  })

  it("are cleared by the operator, however the address is typed", async () => {
    const steps = signInSteps(world)
    await spendMisses(steps, 20)
    const command = { ...world.ctx }
    expect(await clearSignInWait(command, ` ${steps.email.toUpperCase()} `)).toBe(true)
    expect(await clearSignInWait(command, steps.email)).toBe(false)
    expect((await steps.signIn()).user.email).toBe(steps.email)
  })

  it("outlast a restart and a sweep", async () => {
    const steps = signInSteps(world)
    await spendMisses(steps, 20)
    world.clock.advance(23 * HOUR)
    await world.runJobs("sweep codes")
    await world.restart()
    expect((await steps.ask()).body.error.code).toBe("sign_in_paused")
  })
})

it("sends 10 codes an hour, then says how long to wait, while the last still works", async () => {
  const { ask, code, verify } = signInSteps(world)
  let last = ""
  for (let sent = 0; sent < 10; sent++) {
    last = await code()
    world.clock.advance(MINUTE)
  }
  const { status, body } = await ask()
  expect([status, body.error.code]).toEqual([429, "too_many_codes"])
  expect(body.error).toMatchObject({
    retryAfterSeconds: 3000,
    message: expect.stringContaining("in 50 minutes"),
  })
  await ok(verify(last))
  world.clock.advance(50 * MINUTE)
  expect((await ask()).status).toBe(200)
})

describe("codes for other purposes", () => {
  const askToDelete = (email: string) => world.api.post("/account-deletion/code", { email })
  const proveToDelete = (email: string, code: string) =>
    world.api.post("/account-deletion/proof", { email, code })

  it("neither stand in for a sign-in code, nor displace it, nor use up its tries", async () => {
    const { email, code, verify } = signInSteps(world)
    const signInCode = await code()
    for (let sent = 0; sent < 3; sent++) {
      await ok(askToDelete(email))
      world.clock.advance(MINUTE)
    }
    const deletionCode = world.mail.codeFor(email)
    for (let tries = 0; tries < 5; tries++) {
      expect((await proveToDelete(email, signInCode)).status).toBeGreaterThan(400)
    }
    expect((await verify(deletionCode)).body.error.attemptsLeft).toBe(4)
    expect((await verify(signInCode)).status).toBe(200)
  })

  it("buy no extra guesses and no extra mail", async () => {
    const guessed = signInSteps(world)
    await spendMisses(guessed, 20)
    expect((await askToDelete(guessed.email)).body.error.code).toBe("sign_in_paused")

    const mailed = signInSteps(world)
    for (let sent = 0; sent < 5; sent++) {
      await Promise.all([ok(mailed.ask()), ok(askToDelete(mailed.email))])
      world.clock.advance(MINUTE)
    }
    expect((await mailed.ask()).body.error.code).toBe("too_many_codes")
  })
})

it("sweeps an address's attempts once they have all expired", async () => {
  await signInSteps(world).code()
  world.clock.advance(3 * DAY)
  const { code, verify } = signInSteps(world)
  const live = await code()
  await world.runJobs("sweep codes")
  expect(await world.db.codeAttempts.count()).toBe(1)
  expect((await verify(live)).status).toBe(200)
})

describe("one venue's Wi-Fi", () => {
  const venue = sharedWorld({ env: { RATE_LIMIT_SCALE: "1" } })

  it("lets 150 people in at once, each with a resend and a slip", async () => {
    const people = Array.from({ length: 150 }, () => signInSteps(venue))
    const first = await Promise.all(people.map(({ code }) => code()))
    venue.clock.advance(MINUTE)
    const statuses = await Promise.all(
      people.map(async ({ code, miss, verify }, index) => {
        const second = await code()
        await miss(1, first[index]!, second)
        return (await verify(second)).status
      }),
    )
    expect(statuses).toEqual(people.map(() => 200))
  })
})

describe("one network that mails strangers", () => {
  // At this scale it may leave 10 addresses and 20 codes unused, and ask 30 times.
  const small = sharedWorld({ env: { RATE_LIMIT_SCALE: "0.05" } })

  it("is stopped by the codes that it leaves unused, which holds back no known device", async () => {
    const owner = signInSteps(small)
    const { deviceKey } = await owner.signIn()
    const strangers = Array.from({ length: 10 }, () => signInSteps(small))
    for (const { code } of strangers) await code()
    const late = signInSteps(small)
    const { body, headers } = await late.ask()
    expect(body.error.message).toContain("from this network and never used")
    expect([headers.get("retry-after"), small.mail.to(late.email)]).toEqual(["3600", []])
    await signInSteps(small, owner.email, small.api, deviceKey).signIn()

    small.clock.advance(MINUTE)
    for (const { code } of strangers) await code()
    small.clock.advance(MINUTE)
    expect((await strangers[0].ask()).body.error.code).toBe("rate_limited")
    await ok(strangers[0].verify(small.mail.codeFor(strangers[0].email)))
    await late.code()
    expect((await signInSteps(small).ask()).status).toBe(429)
    small.clock.advance(HOUR)
    await signInSteps(small).code()
  })
})
