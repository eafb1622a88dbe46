import { createHash } from "node:crypto"

import { newCode } from "../../services/signIn/challenge"
import { MINUTE } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { signInSteps, everythingStored, newAddress, otherThan, tablesHolding } from "./signInSteps"

const world = sharedWorld()

describe("a code", () => {
  it("signs a new address in, and makes its account only then", async () => {
    const { email, ask, verify } = signInSteps(world)
    expect((await ask()).body).toEqual({ resendInSeconds: 60, expiresInSeconds: 600 })
    expect(await world.db.user.count({ where: { email } })).toBe(0)
    const { token, user } = await ok(verify(world.mail.codeFor(email)))
    expect(user).toMatchObject({ email, name: "", createdAt: world.clock.now().toISOString() })
    expect(await ok(world.withToken(token).get("/me"))).toEqual({
      user,
      memberships: [],
      invitations: [],
    })
  })

  it("signs a known address in to its own account", async () => {
    const ada = await world.person({ name: "Ada" })
    await ok(ada.put("/me/push-token", { token: "push-1" }))
    const { user } = await signInSteps(world, ada.email).signIn()
    expect(user).toEqual((await ok(ada.get("/me"))).user)
  })

  it.each([
    [599, 200, undefined],
    [600, 422, "code_expired"],
  ])("after %i s answers %i", async (seconds, status, error) => {
    const { code, verify } = signInSteps(world)
    const right = await code()
    world.clock.advance(seconds * 1000)
    const reply = await verify(right)
    expect([reply.status, reply.body.error?.code]).toEqual([status, error])
  })

  it("works once", async () => {
    const { code, verify } = signInSteps(world)
    const right = await code()
    await ok(verify(right))
    expect((await verify(right)).body.error.code).toBe("code_expired")
  })

  it("works only for its own address", async () => {
    const [ada, bo] = [signInSteps(world), signInSteps(world)]
    const adas = await ada.code()
    expect((await bo.verify(adas)).body.error.code).toBe("code_expired")
  })

  it("counts down from 4, locks on the fifth miss, and then refuses the right code", async () => {
    const { code, verify, miss } = signInSteps(world)
    const right = await code()
    const errors = await miss(5, right)
    expect(errors.map((error) => error.attemptsLeft ?? error.code)).toEqual([
      4,
      3,
      2,
      1,
      "code_locked",
    ])
    expect(errors[3].message).toBe("That code is not right. 1 try left.")
    const locked = await verify(right)
    expect([locked.status, locked.body.error.code]).toEqual([429, "code_locked"])
    expect(locked.headers.get("retry-after")).toBe("60")

    world.clock.advance(MINUTE)
    const fresh = await code()
    expect((await verify(right)).body.error).toMatchObject({ code: "wrong_code", attemptsLeft: 4 })
    expect((await verify(fresh)).status).toBe(200)
  })

  it("works on the fifth try", async () => {
    const { code, verify, miss } = signInSteps(world)
    const right = await code()
    await miss(4, right)
    expect((await verify(right)).status).toBe(200)
  })

  it.each([0, 5])("is resent at 60 s and not at 59, after %i misses", async (misses) => {
    const { email, ask, code, miss } = signInSteps(world)
    await miss(misses, await code())
    world.clock.advance(59_000)
    const early = await ask()
    expect([early.status, early.body.error.code]).toEqual([429, "resend_too_soon"])
    expect(early.headers.get("retry-after")).toBe("1")
    world.clock.advance(1000)
    expect((await ask()).status).toBe(200)
    expect(world.mail.to(email)).toHaveLength(2)
  })

  it("can be followed by another at once when it has been used", async () => {
    const { signIn } = signInSteps(world)
    expect((await signIn()).user.id).toBe((await signIn()).user.id)
  })

  it("is six digits drawn evenly, leading zeros included", () => {
    const codes = Array.from({ length: 5000 }, newCode)
    expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([])
    expect(new Set(codes.map((code) => code[0])).size).toBe(10)
    expect(new Set(codes).size).toBeGreaterThan(4900)
  })

  it("is stored only as a keyed hash, under no address, and is in no log or reply", async () => {
    const { email, ask } = signInSteps(world)
    const { body } = await ask()
    const code = world.mail.codeFor(email)
    const { CodeLedger } = await everythingStored(world)
    for (const encoding of ["hex", "base64url"] as const) {
      expect(CodeLedger).not.toContain(createHash("sha256").update(code).digest(encoding))
    }
    const alone = new RegExp(`(?<![\\w.])${code}(?!\\w)`)
    expect(JSON.stringify([CodeLedger, body, world.logs])).not.toMatch(alone)
    expect(await tablesHolding(world, email)).toEqual([])
  })
})

describe("a slow first email", () => {
  async function twoCodes() {
    const steps = signInSteps(world)
    const first = await steps.code()
    world.clock.advance(MINUTE)
    return { ...steps, first, second: await steps.code() }
  }

  it.each(["first", "second"] as const)("lets the %s code in, and ends both", async (which) => {
    const sent = await twoCodes()
    await ok(sent.verify(sent[which]))
    for (const code of [sent.first, sent.second]) {
      expect((await sent.verify(code)).body.error.code).toBe("code_expired")
    }
  })

  it("gives each code its own ten minutes", async () => {
    const { first, second, verify } = await twoCodes()
    world.clock.advance(9 * MINUTE)
    expect((await verify(first)).status).toBe(422)
    expect((await verify(second)).status).toBe(200)
  })

  it("counts a miss against both, each with its own five tries", async () => {
    const { code, verify, miss } = signInSteps(world)
    const first = await code()
    await miss(3, first)
    world.clock.advance(MINUTE)
    const second = await code()
    expect((await miss(2, first, second)).map((error) => error.attemptsLeft)).toEqual([4, 3])
    expect((await verify(first)).body.error).toMatchObject({ code: "wrong_code", attemptsLeft: 2 })
    expect((await verify(second)).status).toBe(200)
  })

  it("keeps only the two newest alive", async () => {
    const { first, second, code, verify } = await twoCodes()
    world.clock.advance(MINUTE)
    await code()
    expect((await verify(first)).body.error.code).toBe("wrong_code")
    expect((await verify(second)).status).toBe(200)
  })
})

describe("what people type", () => {
  const inScript = (zero: number) => (code: string) =>
    [...code].map((digit) => String.fromCodePoint(zero + Number(digit))).join("")

  it.each([
    ["spaces", (code: string) => ` ${code.slice(0, 3)} ${code.slice(3)} `],
    ["a hyphen", (code: string) => `${code.slice(0, 3)}-${code.slice(3)}`],
    ["a newline", (code: string) => `${code}\r\n`],
    ["Arabic-Indic digits", inScript(0x660)],
    ["Devanagari digits", inScript(0x966)],
    ["full-width digits", inScript(0xff10)],
  ])("reads a code with %s", async (_, typed) => {
    const { code, verify } = signInSteps(world)
    expect((await verify(typed(await code()))).status).toBe(200)
  })

  it("charges no try for anything but six digits", async () => {
    const { code, verify } = signInSteps(world)
    const right = await code()
    for (const typed of ["", "12345", "1234567", "12345a", 123456, null, ["123456"], "\0"]) {
      expect((await verify(typed)).body.error).toMatchObject({
        code: "invalid",
        message: "Enter the six digits from the email",
      })
    }
    expect((await verify(otherThan(right))).body.error.attemptsLeft).toBe(4)
  })

  it("treats case and spaces as one account, and dots and tags as others", async () => {
    const { user } = await signInSteps(world, "first.name@example.com").signIn()
    await ok(world.api.post("/auth/code", { email: " First.Name@Example.com " }))
    const code = world.mail.codeFor("first.name@example.com")
    const again = await ok(
      world.api.post("/auth/verify", { email: "FIRST.NAME@example.com", code }),
    )
    expect(again.user.id).toBe(user.id)
    for (const other of ["firstname@example.com", "first.name+work@example.com"]) {
      expect((await signInSteps(world, other).signIn()).user.id).not.toBe(user.id)
    }
  })

  it.each([
    "a@example.com\r\nBcc: b@example.com",
    "a@example.com\n",
    "a@example.com, b@example.com",
    "a@example.com;b",
    "Ada <a@example.com>, Bo <b@example.com>",
    "a@example",
    "a\0@example.com",
    ["a@example.com"],
  ])("refuses the address %j and mails nobody", async (email) => {
    const { status, body } = await world.api.post("/auth/code", { email })
    expect([status, Object.keys(body.error.fields)]).toEqual([422, ["email"]])
    expect(world.mail.sent).toEqual([])
  })

  it("gives known and unknown addresses the same replies and the same mail", async () => {
    const transcript = async (email: string) => {
      const { ask, verify, miss } = signInSteps(world, email)
      const replies = [await verify("123456"), await ask(), await ask()]
      const code = world.mail.codeFor(email)
      const mail = world.mail.to(email).map(({ subject, text }) => (subject + text).split(code))
      return [replies.map(({ status, body }) => [status, body]), await miss(6, code), mail]
    }
    expect(await transcript((await world.person()).email)).toEqual(await transcript(newAddress()))
  })
})
