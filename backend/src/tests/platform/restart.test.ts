import { ok } from "../support/http"
import { describeOnPostgres, sharedWorld } from "../support/suite"

const world = sharedWorld()

test("people, their organisation and their sign-in outlast a restart", async () => {
  const org = await world.org({ staff: ["Ada"] })
  const socket = await org.staff[0].socket()
  await world.restart()
  await socket.closed
  expect(await ok(org.staff[0].get("/me"))).toMatchObject({
    user: { name: "Ada" },
    memberships: [{ orgId: org.id, role: "staff", jobRoles: [org.jobRoleId] }],
  })
})

describeOnPostgres("a second node", () => {
  test("accepts the same token", async () => {
    const ada = await world.person({ name: "Ada" })
    const node = await world.secondNode()
    expect((await ok(ada.on(node).get("/me"))).user.name).toBe("Ada")
  })
})
