import { MINUTE } from "../support/fakes"
import { ok, type Reply } from "../support/http"
import { describeOnPostgres, sharedWorld } from "../support/suite"
import type { World } from "../support/world"
import { signInSteps, newAddress, otherThan } from "./signInSteps"

describeOnPostgres("on two nodes", () => {
  const world = sharedWorld()
  let node: Awaited<ReturnType<World["secondNode"]>>
  beforeAll(async () => {
    node = await world.secondNode()
  })

  function doors(email = newAddress()) {
    const [here, there] = [signInSteps(world, email), signInSteps(world, email, node.api)]
    const atOnce = (count: number, call: (steps: typeof here, n: number) => Promise<Reply>) =>
      Promise.all(Array.from({ length: count }, (_, n) => call(n % 2 ? here : there, n)))
    return { email, here, there, atOnce }
  }
  const successes = (replies: Reply[]) => replies.filter(({ status }) => status === 200)

  it("judges 5 of 50 simultaneous guesses", async () => {
    const { here, atOnce } = doors()
    const right = await here.code()
    const replies = await atOnce(50, ({ verify }, n) =>
      verify(String((Number(right) + 1 + n) % 1e6).padStart(6, "0")),
    )
    const errors = replies.map(({ body }) => body.error)
    expect(errors.flatMap((error) => error.attemptsLeft ?? []).sort()).toEqual([1, 2, 3, 4])
    expect(errors.filter(({ code }) => code === "code_locked")).toHaveLength(46)
    expect((await here.verify(right)).body.error.code).toBe("code_locked")
  })

  it("lets a right guess in a crowd through only if it is among the first five", async () => {
    for (let round = 0; round < 10; round++) {
      const { here, atOnce } = doors()
      const right = await here.code()
      const replies = await atOnce(12, ({ verify }, n) =>
        verify(n === round ? right : otherThan(right)),
      )
      const locked = replies.some(({ body }) => body.error?.code === "code_locked")
      expect(successes(replies)).toHaveLength(locked ? 0 : 1)
    }
  })

  it("gives one token and one account for simultaneous right answers", async () => {
    const { email, here, atOnce } = doors()
    const right = await here.code()
    expect(successes(await atOnce(20, ({ verify }) => verify(right)))).toHaveLength(1)
    expect(await world.db.session.count({ where: { user: { email } } })).toBe(1)
  })

  it("leaves one live token when a request races its own repeats", async () => {
    const { here, atOnce } = doors()
    const right = await here.code()
    const tokens = successes(await atOnce(6, ({ verify }) => verify(right, "same key")))
    const checks = tokens.map(({ body }) => world.withToken(body.token).get("/me"))
    expect(successes(await Promise.all(checks))).toHaveLength(1)
  })

  it("sends one mail for simultaneous requests", async () => {
    const { email, atOnce } = doors()
    expect(successes(await atOnce(20, ({ ask }) => ask()))).toHaveLength(1)
    expect(world.mail.to(email)).toHaveLength(1)
  })

  it("never trusts what one node remembers over what the other did since", async () => {
    const { here, there } = doors()
    const first = await here.code()
    await there.miss(5, first)
    expect((await here.verify(first)).body.error.code).toBe("code_locked")
    world.clock.advance(MINUTE)
    const second = await here.code()
    await ok(there.verify(second))
    expect((await here.verify(second)).body.error.code).toBe("code_expired")
  })

  it("keeps codes, counts and lost replies across restarts", async () => {
    const { here } = doors()
    const right = await here.code()
    await here.miss(3, right)
    await world.restart()
    expect((await here.ask()).body.error.code).toBe("resend_too_soon")
    expect((await here.miss(1, right))[0].attemptsLeft).toBe(1)
    await ok(here.verify(right, "key"))
    await world.restart()
    expect((await here.verify(right)).status).toBe(422)
    expect((await here.verify(right, "key")).status).toBe(200)
  })

  it("closes a socket on the other node at sign-out", async () => {
    const ada = await world.person()
    const socket = await ada.socket(node.url)
    await ok(ada.post("/auth/sign-out"))
    expect(await socket.closed).toBe(4401)
  })

  it("leaves nothing live on an account that is deleted while it signs in and joins", async () => {
    const { joinCode } = await world.org({ staff: 0 })
    for (let round = 0; round < 10; round++) {
      const ada = await world.person()
      const { here, there } = doors(ada.email)
      const right = await here.code()
      await Promise.all([
        ok(ada.delete("/me", { confirm: "DELETE" })),
        ok(there.verify(right)),
        ada.on(node).post("/join", { joinCode }),
      ])
      expect(await world.db.session.count({ where: { userId: ada.id } })).toBe(0)
      expect(await world.db.membership.count({ where: { userId: ada.id, active: true } })).toBe(0)
    }
  })
})
