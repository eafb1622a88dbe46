import type { Pool } from "pg"

import { TRANSIENT_TABLES } from "../../database/tables"
import { DAY } from "./fakes"
import { ok } from "./http"
import type { World } from "./world"

export const AWKWARD_TEXT = `Zoë said "5 o'clock" \\ 明日 👩🏽‍🍳\n\u2028next line`
export const FILE_TEXT = "Menu: soup, then fish"

/** An organisation with something in every area, from a closed pay run to a message with a file. */
export async function orgWithHistory(world: World) {
  const org = await world.org({ staff: ["Zoë Sample", "Bo Sample"] })
  const { manager, staff } = org
  const [zoe, bo] = staff
  const { shift, bookingId } = await org.book(zoe, { notes: AWKWARD_TEXT, lat: 51.4, lng: -2.597 })
  const bosBooking = (await org.book(bo)).bookingId
  world.clock.advance(2 * DAY)
  await ok(zoe.post(`/bookings/${bookingId}/check-in`, { at: shift.startsAt }))
  const hours = { start: shift.startsAt, end: shift.endsAt, breakMin: 30, drivingMin: 20 }
  const timesheet = await ok(zoe.post(`/bookings/${bookingId}/timesheet`, hours))
  await ok(manager.post(`/timesheets/${timesheet.id}/approve`, { version: timesheet.version }))

  // The correction comes after the run, so its difference is still owed.
  const entered = await ok(manager.post(`/bookings/${bosBooking}/enter-hours`, hours))
  const period = { from: shift.date, to: shift.date }
  const { id: payRunId } = await ok(manager.post(`/orgs/${org.id}/pay-runs`, period))
  const correction = { payRate: 1300, reason: "Sample correction" }
  await ok(manager.post(`/timesheets/${entered.id}/corrections`, correction))

  const people = [{ email: "cy@example.com", name: "Cy Sample", payrollId: "007" }]
  await ok(manager.post(`/orgs/${org.id}/invitations`, { people }))
  await ok(bo.patch("/me/alert-settings", { messages: false }))
  await org.offer()
  await ok(
    zoe.patch(`/orgs/${org.id}/availability`, {
      weekly: [{ weekday: 0, available: false }],
      exceptions: [{ date: "2030-01-01", available: false }],
    }),
  )

  const talk = { title: "Kitchen", memberIds: staff.map((one) => one.id) }
  const { id: conversationId } = await ok(manager.post(`/orgs/${org.id}/conversations`, talk))
  const form = new FormData()
  form.set("file", new Blob([FILE_TEXT]), "menu.txt")
  const upload = await ok(zoe.post("/uploads", form))
  const socket = await zoe.socket()
  let messageId
  for (const content of [{ text: AWKWARD_TEXT }, { attachment: upload }]) {
    const clientId = Object.keys(content)[0]
    socket.send({ type: "message.send", clientId, conversationId, ...content })
    messageId = (await socket.next("message.new")).message.id
  }
  await socket.close()
  await ok(bo.post(`/conversations/${conversationId}/messages/${messageId}/report`))
  await ok(bo.put(`/orgs/${org.id}/hidden-senders/${zoe.id}`, { hidden: true }))
  return { ...org, payRunId, conversationId, uploadPath: upload.path as string }
}

/** Every row of every lasting table, in a form that compares equal across databases. */
export async function everyRow(pool: Pick<Pool, "query">) {
  const tables = await pool.query(
    `SELECT tablename FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> ALL ($1)`,
    [["applied_migrations", ...TRANSIENT_TABLES]],
  )
  const all: Record<string, string[]> = {}
  for (const { tablename } of tables.rows) {
    const { rows } = await pool.query(`SELECT to_jsonb(t.*)::text AS row FROM "${tablename}" t`)
    all[tablename] = rows.map(({ row }) => row).sort()
  }
  return all
}
