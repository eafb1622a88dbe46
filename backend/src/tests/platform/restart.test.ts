import { ok } from "../support/http"
import { describeOnPostgres, sharedWorld } from "../support/suite"

const world = sharedWorld()

test("people, their firm and their sign-in outlast a restart", async () => {
  const firm = await world.firm({ staff: ["Ada"] })
  const socket = await firm.staff[0].socket()
  await world.restart()
  await socket.closed
  expect(await ok(firm.staff[0].get("/me"))).toMatchObject({
    user: { name: "Ada" },
    memberships: [{ orgId: firm.id, role: "staff", jobRoles: [firm.jobRoleId] }],
  })
})

describeOnPostgres("a second node", () => {
  test("accepts the same token", async () => {
    const ada = await world.person({ name: "Ada" })
    const node = await world.secondNode()
    expect((await ok(ada.on(node).get("/me"))).user.name).toBe("Ada")
  })
})
