import { setTimeout as sleep } from "node:timers/promises"

import fc from "fast-check"
import type { Pool } from "pg"

import type { Person } from "../../backend/src/tests/support/builders"
import { DAY } from "../../backend/src/tests/support/fakes"
import { ok } from "../../backend/src/tests/support/http"
import { until } from "../../backend/src/tests/support/until"
import type { World } from "../../backend/src/tests/support/world"
import { serve, type Served } from "./support/program"
import { lookInto, seed, STORES, stores } from "./support/stores"

const KILLS = 20
const SHIFTS_PER_KILL = 2
const SHIFTS = KILLS * SHIFTS_PER_KILL

/** Each finds the rows that a write left half done. */
const HALF_DONE = {
  "an accepted offer and its booking, one without the other": `
    SELECT o.id FROM "Offer" o LEFT JOIN "Booking" b USING ("shiftId", "userId")
    WHERE (o.status = 'accepted') <> (b.id IS NOT NULL)`,
  "a shift whose status disagrees with its bookings": `
    SELECT s.id FROM "Shift" s LEFT JOIN "Booking" b ON b."shiftId" = s.id
    WHERE s.status <> 'completed' GROUP BY s.id
    HAVING count(b.id) > s.places OR (s.status = 'filled') <> (count(b.id) = s.places)`,
  "a pending offer on a filled shift": `
    SELECT o.id FROM "Offer" o JOIN "Shift" s ON s.id = o."shiftId"
    WHERE s.status = 'filled' AND o.status = 'pending'`,
  "a booking that the manager was not told of exactly once": `
    SELECT b.id FROM "Booking" b WHERE 1 <> (SELECT count(*) FROM "Notification" n
      WHERE n.type = 'accept' AND n."shiftId" = b."shiftId" AND n."actorId" = b."userId")`,
  "a timesheet without its booking's mark or its one alert": `
    SELECT b.id FROM "Booking" b LEFT JOIN "Timesheet" t ON t."bookingId" = b.id
    WHERE b."hoursIn" <> (t.id IS NOT NULL) OR b."hoursIn"::int <>
      (SELECT count(*) FROM "Notification" n WHERE n.type = 'submit' AND n."bookingId" = b.id)`,
  "a gap in a conversation": `
    SELECT c.id FROM "Conversation" c LEFT JOIN "Message" m ON m."conversationId" = c.id
    GROUP BY c.id HAVING c."lastSeq" <> count(m.id) OR c."lastSeq" <> coalesce(max(m.seq), 0)`,
}

const STORED = `
  SELECT 'accept ' || id AS write FROM "Offer" WHERE status = 'accepted'
  UNION ALL SELECT 'submit ' || "bookingId" FROM "Timesheet" WHERE "paidMinutes" = 450
  UNION ALL SELECT 'message ' || text FROM "Message"`

interface Write {
  name: string
  who: Person
  path: string
  body?: object
}

/** For each kill: ended shifts awaiting hours, and offers with fewer places than takers. */
async function prepare(world: World) {
  const org = await world.org({ staff: 4 })
  const dateIn = (days: number) => new Date(Date.now() + days * DAY).toISOString().slice(0, 10)
  const writes: Write[][] = Array.from({ length: KILLS }, () => [])
  for (let n = 0; n < SHIFTS; n++) {
    const past = await org.offer({ date: dateIn(-2 - n), places: 4 })
    const coming = await org.offer({ date: dateIn(2 + n), places: 3 })
    const hours = { start: past.shift.startsAt, end: past.shift.endsAt, breakMin: 30 }
    for (const who of org.staff) {
      const { bookingId } = await ok(who.post(`/offers/${past.offerId(who)}/accept`))
      const offerId = coming.offerId(who)
      writes[n % KILLS].push(
        { name: `submit ${bookingId}`, who, path: `/bookings/${bookingId}/timesheet`, body: hours },
        { name: `accept ${offerId}`, who, path: `/offers/${offerId}/accept` },
      )
    }
  }
  const talk = { title: "All", memberIds: org.staff.map((one) => one.id) }
  const { id } = await ok(org.manager.post(`/orgs/${org.id}/conversations`, talk))
  return { writes, talker: org.manager, conversationId: id }
}

async function audit(pool: Pool, acknowledged: string[]) {
  const faults: string[] = []
  for (const [fault, sql] of Object.entries(HALF_DONE)) {
    for (const { id } of (await pool.query(sql)).rows) faults.push(`${fault}: ${id}`)
  }
  const stored = (await pool.query(STORED)).rows.map((row) => row.write)
  const once = (name: string) => stored.filter((write) => write === name).length === 1
  return [...faults, ...acknowledged.filter((name) => !once(name)).map((name) => `lost: ${name}`)]
}

const newStore = stores()

test.each(STORES)(
  `kill -9, ${KILLS} times in mid-stream on %s, loses and half-does nothing`,
  async (kind) => {
    const env = await newStore(kind)
    const { writes, talker, conversationId } = await seed(env, prepare, SHIFTS + 3)
    const acknowledged: string[] = []
    const surprises: unknown[] = []
    let unanswered: Write[] = []
    let cutOff = 0

    async function send(server: Served, write: Write) {
      const reply = await write.who
        .on(server)
        .post(write.path, write.body)
        .catch(() => null)
      if (!reply) unanswered.push(write)
      else if (reply.status === 200) acknowledged.push(write.name)
      else if (reply.body.error.code !== "shift_filled") surprises.push([write.name, reply.body])
    }

    async function chatter(server: Served, round: number) {
      const socket = await talker.socket(server.url)
      let sent = 0
      const say = () => {
        const text = `${round}.${sent++}`
        socket.send({ type: "message.send", conversationId, clientId: text, text })
      }
      socket.ws.on("message", (data) => {
        const frame = JSON.parse(String(data))
        if (frame.type === "error") surprises.push(frame)
        if (frame.type !== "message.new") return
        acknowledged.push(`message ${frame.message.text}`)
        say()
      })
      say()
      await until(() => sent > 1)
      return socket
    }

    const moment = fc.record({ answers: fc.integer({ min: 1, max: 10 }), thenMs: fc.nat(15) })
    const moments = fc.sample(fc.noBias(moment), { numRuns: KILLS, seed: 9 })
    let server = await serve(env)
    for (const [round, { answers, thenMs }] of moments.entries()) {
      const socket = await chatter(server, round)
      // As the app would, it sends again whatever got no answer.
      const due = [...unanswered, ...writes[round]]
      unanswered = []
      let answered = 0
      const stream = due.map((write) => send(server, write).then(() => answered++))
      await until(() => answered >= due.length - writes[round].length + answers)
      await sleep(thenMs)
      expect(await server.stop("SIGKILL")).toBe("SIGKILL")
      await Promise.all([...stream, socket.closed])
      cutOff += unanswered.length

      server = await serve(env)
      expect(await lookInto(env, (pool) => audit(pool, acknowledged))).toEqual([])
    }

    await Promise.all(unanswered.splice(0).map((write) => send(server, write)))
    expect(await lookInto(env, (pool) => audit(pool, acknowledged))).toEqual([])
    expect(surprises).toEqual([])
    expect(cutOff).toBeGreaterThan(0)
    const count = (word: string) => acknowledged.filter((name) => name.startsWith(word)).length
    expect([count("accept"), count("submit")]).toEqual([SHIFTS * 3, SHIFTS * 4])
    expect(count("message")).toBeGreaterThanOrEqual(KILLS)
  },
  900_000,
)
