import { readdirSync } from "node:fs"
import { join } from "node:path"

import { ALL_ROUTES } from "@core/contract"
import { fillPath } from "@core/contract/route"

import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { CALLERS, type Expectations } from "./callers"
import { buildScene, type Scene } from "./scene"

const EXPECTATIONS: Expectations = Object.assign(
  {},
  ...readdirSync(join(__dirname, "expectations")).map(
    (area) => require(`./expectations/${area}`).EXPECTATIONS,
  ),
)

const world = sharedWorld()
const nameOf = ({ method, path }) => `${method} ${path}`

function cast({ outsider, rival, deactivated, colleague, owner, manager }: Scene) {
  return [world.api, outsider, rival.manager, deactivated, colleague, owner, manager, owner]
}

/** What this caller must never be sent, whatever the route. */
function secretsFrom(caller, scene: Scene) {
  const { org, rival, owner, colleague, manager, host } = scene
  const ownersAlone = ["Draft hours", "Private talk", "Rival job"]
  if (caller === manager) return [...ownersAlone, rival.name, rival.id]
  const contacts = [owner, colleague, manager, host].filter((person) => person !== caller)
  return [
    org.joinCode,
    "chargeRate",
    ...contacts.map(({ email }) => email),
    ...(caller === colleague ? [] : ["900222"]),
    ...(caller === owner ? [] : ["900111", "Owner's hours", "Draft hours", "Private talk"]),
    ...(caller === owner || caller === rival.manager ? [] : [owner.name, owner.id, "Rival job"]),
  ]
}

// Any write gives a row a new `ctid`, which is far cheaper to read than the row.
const TABLES = ["User", "Organisation", "Membership", "JobRole", "Shift", "Offer", "Booking"]
  .concat("Timesheet", "Availability", "Conversation", "ConversationMember", "LiveShare", "Upload")
  .concat("TimesheetRevision", "PayRun", "Invitation", "Message", "MessageReport", "HiddenSender")
  .map((table) => `(SELECT sum(hashtid(ctid))::text FROM "${table}") AS "${table}"`)
const fingerprint = () => world.db.$queryRawUnsafe(`SELECT ${TABLES.join(", ")}`)

it("has an expectation for every route, and for no other", () => {
  expect(Object.keys(EXPECTATIONS).sort()).toEqual(ALL_ROUTES.map(nameOf).sort())
})

describe("every route, as every kind of caller", () => {
  /** Reads and refusals change nothing, so they share these: one as built, one deactivated. */
  const untouched: Scene[] = []
  async function sceneFor(turn: number) {
    const scene = await buildScene(world)
    if (turn === CALLERS.length - 1) await scene.deactivate(scene.owner)
    return scene
  }
  beforeAll(async () => {
    untouched.push(await sceneFor(0), await sceneFor(CALLERS.length - 1))
  })

  it.each(ALL_ROUTES.map((route) => [nameOf(route), route]))("%s", async (name, route) => {
    const [statuses, request] = EXPECTATIONS[name]
    const seen = {}
    let spare: Scene | undefined
    for (const [turn, who] of CALLERS.entries()) {
      const isLast = turn === CALLERS.length - 1
      const writes = route.method !== "GET" && statuses[turn] === 200
      if (writes && (!spare || isLast)) spare = await sceneFor(turn)
      const scene = writes ? spare! : untouched[Number(isLast)]
      world.clock.set("2027-03-04T08:00:00Z")

      const { params, query = "", body } = request?.(scene) ?? {}
      const caller = cast(scene)[turn]
      const before = statuses[turn] === 200 ? null : await fingerprint()
      const reply = await caller.send(
        route.method,
        `${fillPath(route.path, params)}?${query}`,
        body,
      )
      seen[who] = reply.status

      if (before) expect([who, await fingerprint()]).toEqual([who, before])
      const sent = JSON.stringify(reply.body)
      expect([who, secretsFrom(caller, scene).filter((text) => sent.includes(text))]).toEqual([
        who,
        [],
      ])
    }
    expect(seen).toEqual(Object.fromEntries(CALLERS.map((who, turn) => [who, statuses[turn]])))
  })
})

describe("ids inside a request", () => {
  it("name nothing when they are another organisation's", async () => {
    const { orgId, manager, rival, open, booked, toConfirm, chat, host } = await buildScene(world)
    const [userId, jobRoleId] = [rival.manager.id, rival.jobRoleId]
    const replies = await Promise.all([
      manager.post(`/orgs/${orgId}/shifts`, { ...open.shift, jobRoleId }),
      manager.patch(`/shifts/${open.shift.id}`, { jobRoleId }),
      manager.post(`/shifts/${open.shift.id}/offers`, { userIds: [userId] }),
      manager.post(`/shifts/${toConfirm.shift.id}/confirm`, { userIds: [userId] }),
      manager.post(`/shifts/${booked.shift.id}/take-off`, { userId }),
      manager.post(`/orgs/${orgId}/conversations`, { title: "Hello", memberIds: [userId] }),
      manager.get(`/orgs/${orgId}/members/${userId}`),
      manager.patch(`/orgs/${orgId}/members/${userId}`, { active: false }),
      host.patch(`/conversations/${chat.id}`, { add: [userId] }),
    ])
    expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 404))
  })
})

describe("a manager", () => {
  it("cannot open a draft, and reads a clash elsewhere only as unavailable", async () => {
    const { manager, draft, clashing, orgId } = await buildScene(world)
    expect((await manager.get(`/timesheets/${draft.id}`)).status).toBe(404)
    expect((await ok(manager.get(`/orgs/${orgId}/timesheets?status=draft`))).items).toEqual([])
    expect((await ok(manager.get(`/shifts/${clashing.shift.id}/offers`))).items).toMatchObject([
      { availability: "unavailable" },
    ])
  })
})
