import { gone, press, see, type } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { screen, waitFor } from "@testing-library/react-native"

const world = standInWorld()

async function memberOf(org: any, person: any) {
  return (await org.manager.get(`/orgs/${org.id}/members/${person.id}`)).body
}

test("search ignores case and accents, and an empty result offers a way out", async () => {
  const org = await world.org({ staff: ["Zoë Müller", "Ada Okafor"] })
  renderApp({ as: org.manager, at: "/team" })
  await see("Ada Okafor")
  await type("Search the team", "ZOE mul")
  await gone("Ada Okafor")
  await see("Zoë Müller")

  await type("Search the team", "nobody")
  await press("Show everyone")
  expect(await see("Ada Okafor")).toBeOnTheScreen()
})

test("job roles go to everyone selected, and to nobody else", async () => {
  const org = await world.org({ staff: 0 })
  const people = []
  for (const name of ["Ada", "Bo", "Cy"]) people.push(await org.hire({ name, jobRoles: [] }))
  renderApp({ as: org.manager, at: "/team?show=newcomers" })
  await press("Select")
  await press("Select all")
  await screen.findByRole("button", { name: "Give job roles (3)" })
  await press(/^Cy/, "checkbox")
  await press("Give job roles (2)")
  await press("Waiter", "checkbox")
  await press("Give to 2 people")

  await see("Job roles given to 2 people")
  const held = await Promise.all(
    people.map(async (person) => (await memberOf(org, person)).jobRoles),
  )
  expect(held).toEqual([[org.jobRoleId], [org.jobRoleId], []])
})

test("a member is promoted, deactivated and reactivated, each after a question", async () => {
  const org = await world.org({ staff: ["Ada"] })
  renderApp({ as: org.manager, at: `/team/${org.staff[0].id}` })
  const steps = [
    ["Make manager", "Make Ada a manager?", { role: "manager" }],
    ["Deactivate", "Deactivate Ada?", { active: false }],
    ["Reactivate", "Reactivate Ada?", { active: true, role: "staff" }, "Reactivate as staff"],
  ] as const
  for (const [label, question, result, confirmation = label] of steps) {
    await press(label)
    await see(question)
    await press(confirmation)
    await gone(question)
    expect(await memberOf(org, org.staff[0])).toMatchObject(result)
  }
})

test("back asks before it drops a change of job roles, and saving keeps it", async () => {
  const org = await world.org()
  renderApp({ as: org.manager, at: `/team/${org.staff[0].id}` })
  await press("Waiter", "checkbox")
  await press("Back")
  await press("Keep editing")
  await press("Save job roles")
  await see("Job roles saved")
  expect((await memberOf(org, org.staff[0])).jobRoles).toEqual([])
})

test("the join code is copied, shared, and replaced once despite a lost reply", async () => {
  const org = await world.org()
  const { phone } = renderApp({ as: org.manager, at: "/team" })
  const currentCode = async () => (await org.manager.get(`/orgs/${org.id}`)).body.joinCode
  await press("Join link and QR code")
  await press("Copy code")
  await press("Share invitation")
  expect(phone.links.copy).toHaveBeenCalledWith(org.joinCode)
  expect(phone.links.share).toHaveBeenCalledWith(expect.stringContaining(org.joinCode))

  await press("Replace code")
  const mend = phone.wire.fail("lostReply", /join-code/)
  await press("Replace code")
  await see(/took too long/)
  const replaced = await currentCode()
  mend()
  await press("Replace code")
  await see("The old code no longer works.")
  expect(await currentCode()).toBe(replaced)
  await waitFor(() => expect(screen.queryByText(org.joinCode)).toBeNull())
})
