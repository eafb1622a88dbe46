import { addReviewerSignIn, removeReviewerSignIn } from "../../demo/reviewer"
import { DAY, MINUTE } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { signInSteps } from "./signInSteps"

const world = sharedWorld({ env: { NEW_ORGANISATIONS: "managers" } })

it("has a lasting code, both roles, no way out and no mail, until it is removed", async () => {
  expect(await removeReviewerSignIn(world.ctx)).toBe(false)
  const { email, code } = await addReviewerSignIn(world.ctx)
  const { ask, verify, miss } = signInSteps(world, email)
  const signIn = async () => {
    await ok(ask())
    return verify(code)
  }
  const { token, user } = await ok(signIn())
  const reviewer = world.withToken(token)
  const [{ orgId, role }] = (await ok(reviewer.get("/me"))).memberships
  expect(role).toBe("manager")
  expect((await ok(reviewer.get("/offers"))).items.length).toBeGreaterThan(0)

  // The sample does not count as the server's first organisation.
  const real = await world.org({ staff: 0 })
  const { joinCode } = await ok(reviewer.get(`/orgs/${orgId}`))
  expect((await real.manager.post("/join", { joinCode })).status).toBe(422)
  const refused = await Promise.all([
    reviewer.post("/orgs", { name: "Mine", timezone: "Europe/London", currency: "GBP" }),
    reviewer.post("/join", { joinCode: real.joinCode }),
    reviewer.post(`/orgs/${orgId}/leave`),
    reviewer.patch(`/orgs/${orgId}/members/${user.id}`, { active: false }),
    reviewer.post(`/orgs/${orgId}/invitations`, { people: [{ email: "a@example.com" }] }),
    reviewer.post("/me/email/old-code"),
    reviewer.delete("/me", { confirm: "DELETE" }),
  ])
  expect(refused.map(({ body }) => body.error?.code)).toEqual(refused.map(() => "sample_account"))
  await ok(world.api.post("/account-deletion/code", { email }))
  expect((await world.api.post("/account-deletion/proof", { email, code })).status).toBe(422)

  world.clock.advance(30 * DAY)
  await world.runJobs()
  await ok(signIn())
  for (let round = 0; round < 4; round++) {
    await ok(ask())
    await miss(5, code)
    expect((await verify(code)).status).toBe(429)
    world.clock.advance(MINUTE)
  }
  expect((await ask()).body.error.code).toBe("sign_in_paused")

  world.clock.advance(DAY)
  expect(await removeReviewerSignIn(world.ctx)).toBe(true)
  expect((await reviewer.get("/me")).status).toBe(401)
  expect((await signIn()).body.error.code).toBe("wrong_code")
  await world.runJobs()
  expect(world.mail.sent.filter(({ to }) => to !== real.manager.email)).toEqual([])
})
