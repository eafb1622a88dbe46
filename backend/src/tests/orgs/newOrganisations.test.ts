import { ok } from "../support/http"
import { startWorld } from "../support/world"

const fields = { name: "Quay Catering", timezone: "Europe/London", currency: "GBP" }

let world
beforeAll(async () => {
  world = await startWorld({ env: { NEW_ORGANISATIONS: undefined } })
})
afterAll(() => world.close())

test("by default anyone creates the first organisation, and only its managers create more", async () => {
  const people = [await world.person(), await world.person(), await world.person()]
  const allowed = async (person) => (await ok(person.get("/new-organisation"))).allowed
  expect(await allowed(people[0])).toBe(true)

  const replies = await Promise.all(people.map((person) => person.post("/orgs", fields)))
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 403, 403])
  const first = replies.findIndex(({ status }) => status === 200)
  const [founder, other] = [people[first], people[(first + 1) % 3]]
  const { id, joinCode } = replies[first].body

  await ok(other.post("/join", { joinCode }))
  expect(await allowed(other)).toBe(false)
  expect((await other.post("/orgs", fields)).body.error).toEqual({
    code: "new_organisations_closed",
    message: expect.stringContaining("join code"),
  })
  await ok(founder.post("/orgs", fields))
  await ok(founder.patch(`/orgs/${id}/members/${other.id}`, { role: "manager" }))
  await ok(other.post("/orgs", fields))
})
