import { seedSample } from "../../demo/sample"
import { ok } from "../support/http"
import { startWorld } from "../support/world"

// An ordinary morning, just before midnight, and the hours around both clock changes.
it.each([
  "2027-03-01T08:20:00Z",
  "2027-06-01T22:55:00Z",
  "2027-03-28T00:30:00Z",
  "2027-10-31T01:30:00Z",
])("gives both roles something to do at %s", async (now) => {
  const world = await startWorld({ now })
  try {
    expect((await seedSample(world.ctx)).join()).toContain("staff@example.com")
    expect(await world.db.session.count()).toBe(0)
    const { id } = await world.db.organisation.findFirstOrThrow()
    const home = async (role) => {
      const user = await world.db.user.findUnique({ where: { email: `${role}@example.com` } })
      return ok((await world.device(user)).get(`/orgs/${id}/home/${role}`))
    }
    expect(await home("staff")).toMatchObject({
      offersToAnswer: 2,
      hoursToSend: 1,
      nextShift: { title: "Product launch" },
      unreadMessages: 2,
    })
    expect(await home("manager")).toMatchObject({
      sheetsToReview: 1,
      newcomers: 1,
      teamsToConfirm: [{ title: "Late bar" }],
    })
  } finally {
    await world.close()
  }
})
