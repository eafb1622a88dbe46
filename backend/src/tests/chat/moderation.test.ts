import { existsSync } from "node:fs"
import { join } from "node:path"

import { unreadPreviews } from "../../services/chat/unreadPreviews.service"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import {
  alertsOf,
  conversationsOf,
  download,
  formWith,
  messageAlerts,
  messagesOf,
  say,
  settled,
  team,
  textsOf,
} from "./helpers"

const world = sharedWorld()
const pathOf = ({ conversationId, id }) => `/conversations/${conversationId}/messages/${id}`
const reportsFor = async (who, orgId: string) =>
  (await ok(who.get(`/orgs/${orgId}/message-reports`))).items

test("a deleted message leaves no text, file or alert, and open apps are told", async () => {
  const { org, ada, bo, id } = await team(world)
  const attachment = await ok(ada.post("/uploads", formWith("Oops", "payslip.pdf")))
  const message = await say(ada, id, { text: "Wrong chat", attachment })
  const socket = await bo.socket()
  expect((await bo.delete(pathOf(message))).status).toBe(403)

  const erased = await ok(ada.delete(pathOf(message)))
  expect(erased).toMatchObject({ seq: 1, kind: "deleted", text: null, attachment: null })
  expect(await ok(ada.delete(pathOf(message)))).toEqual(erased)
  expect(await socket.next("message.erased")).toMatchObject({ message: erased, revision: 1 })
  expect(await conversationsOf(bo, org.id)).toMatchObject([
    { revision: 1, lastMessage: { preview: "Message deleted" } },
  ])
  expect(await messageAlerts(bo)).toEqual([])
  expect((await unreadPreviews(world.db, bo.id, id, 5)).lines).toEqual([])
  for (const who of [ada, bo])
    expect((await download(world, who, attachment.path)).status).toBe(404)
  await world.runJobs("discarded-uploads")
  expect(existsSync(join(world.ctx.files.folder, attachment.path))).toBe(false)
})

test("a manager's removal ends a share, and a file stays for another message that has it", async () => {
  const { manager, ada, bo, id } = await team(world)
  const share = await say(ada, id, { liveLocation: { lat: 1, lng: 2 } })
  expect(await ok(manager.delete(pathOf(share)))).toMatchObject({
    kind: "removed",
    liveLocation: null,
  })
  expect(await world.db.liveShare.count({ where: { userId: ada.id } })).toBe(0)

  const attachment = await ok(ada.post("/uploads", formWith("Rota", "rota.txt")))
  await say(ada, id, { attachment })
  await ok(manager.delete(pathOf(await say(ada, id, { attachment }))))
  expect((await download(world, bo, attachment.path)).status).toBe(200)
})

test("a report shows that one message to managers outside the conversation, who can remove it", async () => {
  const { org, ada, bo, id } = await team(world)
  const nia = await org.hire({ role: "manager" })
  await say(bo, id, "Harmless")
  const attachment = await ok(bo.post("/uploads", formWith("Rude", "rude.txt")))
  const message = await say(bo, id, { text: "Rude", attachment })
  expect((await download(world, nia, attachment.path)).status).toBe(404)
  for (const _ of ["first", "repeat"]) await ok(ada.post(`${pathOf(message)}/report`))

  expect(await alertsOf(nia, "reported")).toMatchObject([{ text: "Ada reported a message" }])
  const reports = await reportsFor(nia, org.id)
  expect(reports).toMatchObject([
    { reporterName: "Ada", message: { senderName: "Bo", text: "Rude" } },
  ])
  expect((await download(world, nia, attachment.path)).status).toBe(200)
  expect((await nia.get(`/conversations/${id}/messages`)).status).toBe(404)

  const rival = await world.org({ staff: 0 })
  const resolve = (who, orgId) =>
    who.post(`/orgs/${orgId}/message-reports/${reports[0].id}/resolve`, { removeMessage: true })
  expect((await resolve(rival.manager, rival.id)).status).toBe(404)
  for (const _ of ["first", "repeat"]) await ok(resolve(nia, org.id))
  expect(await messagesOf(ada, id)).toMatchObject([
    { text: "Harmless" },
    { kind: "removed", text: null },
  ])
  expect(await reportsFor(nia, org.id)).toEqual([])
  expect(await alertsOf(nia, "reported")).toMatchObject([{ read: true }])
})

test("a manager neither hears of nor closes a report about themselves while another could", async () => {
  const { org, manager, ada, id } = await team(world)
  const nia = await org.hire({ role: "manager" })
  const message = await say(manager, id, { text: "Rude", liveLocation: { lat: 1, lng: 2 } })
  await ok(ada.post(`${pathOf(message)}/report`))
  expect([await alertsOf(manager, "reported"), await reportsFor(manager, org.id)]).toEqual([[], []])
  const [report] = await reportsFor(nia, org.id)
  expect(report.message.liveLocation).toBeNull()
  const keep = (who) =>
    who.post(`/orgs/${org.id}/message-reports/${report.id}/resolve`, { removeMessage: false })
  expect([(await keep(manager)).status, (await keep(nia)).status]).toEqual([404, 200])
  expect(await textsOf(ada, id)).toEqual(["Rude"])
})

test("a hidden colleague's words reach the hider by no route, until they are shown again", async () => {
  const { org, manager, ada, bo, id } = await team(world)
  const hide = (hidden: boolean) =>
    ok(ada.put(`/orgs/${org.id}/hidden-senders/${bo.id}`, { hidden }))
  await say(manager, id, "Doors at six")
  await hide(true)
  const socket = await ada.socket()
  await say(bo, id, { text: "Rude", liveLocation: { lat: 1, lng: 2 } })
  expect((await socket.next("message.new")).message).toMatchObject({
    seq: 2,
    kind: "hidden",
    liveLocation: null,
  })
  await settled(socket)

  const rows = await conversationsOf(ada, org.id)
  const previews = await unreadPreviews(world.db, ada.id, id, 5)
  expect(
    JSON.stringify([
      socket.frames,
      rows,
      previews,
      await messagesOf(ada, id),
      await messageAlerts(ada),
    ]),
  ).not.toContain("Rude")
  expect(rows).toMatchObject([{ unread: 1, lastMessage: { preview: "Message hidden" } }])
  expect(previews).toEqual({
    title: "Bar team",
    unread: 1,
    lines: ["Morgan Manager: Doors at six"],
  })
  expect(await textsOf(manager, id)).toEqual(["Doors at six", "Rude"])
  await hide(false)
  expect(await textsOf(ada, id)).toEqual(["Doors at six", "Rude"])
})
