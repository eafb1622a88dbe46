import { once } from "node:events"
import { createServer, get, type IncomingMessage } from "node:http"
import { type AddressInfo, connect } from "node:net"
import { text } from "node:stream/consumers"

import express from "express"

import { answerErrors } from "../../middleware/errors"
import { sendDownload } from "../../routes/sendDownload"
import { BATCH_ROWS } from "../../services/payroll/hoursFile.queries"
import { hoursFile } from "../../services/payroll/hoursFile.service"
import { sharedWorld } from "../support/suite"
import { until } from "../support/until"
import { addHistory } from "./history"
import { reports } from "./steps"

const world = sharedWorld()
const firstDate = "2027-03-01"

describe("a file of several batches", () => {
  test.each([
    ["shifts split between batches", { days: 4, shiftsPerDay: 7, places: 47 }],
    ["exactly two batches", { days: 2, shiftsPerDay: BATCH_ROWS / 50, places: 50 }],
    ["one timesheet to a shift", { days: 11, shiftsPerDay: 100, places: 1 }],
  ])("has each timesheet once, in date order: %s", async (_, size) => {
    const org = await world.org({ staff: 0 })
    await addHistory(world.db, org, { firstDate, ...size })
    const count = size.days * size.shiftsPerDay * size.places
    const rows = await reports(org).rows()
    const dates = rows.map((row) => row.Date)
    expect([rows.length, new Set(rows.map((row) => row["Timesheet ID"])).size]).toEqual([
      count,
      count,
    ])
    expect(dates).toEqual([...dates].sort())
    expect(await reports(org).totals()).toMatchObject({ sheets: count, pay: count * 9375 })
  })

  test("reads on past more than a batch of shifts with no hours", async () => {
    const org = await world.org({ staff: 0 })
    const { id } = await org.shift()
    const draft = await world.db.shift.findUniqueOrThrow({ where: { id } })
    await world.db.shift.createMany({
      data: Array(BATCH_ROWS * 2).fill({ ...draft, id: undefined }),
    })
    await addHistory(world.db, org, {
      firstDate: "2027-03-09",
      days: 1,
      shiftsPerDay: 1,
      places: 2,
    })
    expect(await reports(org).rows()).toHaveLength(2)
  })

  test("holds no connection between batches", async () => {
    const org = await world.org({ staff: 0 })
    await addHistory(world.db, org, { firstDate, days: 2, shiftsPerDay: 6, places: 50 })
    const request = {
      orgId: org.id,
      currency: "GBP",
      dialect: "comma",
      from: firstDate,
      to: "2027-03-31",
    } as const
    const paused = Array.from({ length: 30 }, () => hoursFile(world.db, request))
    for (const file of paused) expect((await file.next()).done).toBe(false)
    expect((await org.manager.get("/me")).status).toBe(200)
  })
})

describe("a download", () => {
  const server = createServer()
  const port = () => (server.address() as AddressInfo).port
  beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"))
  afterAll(() => server.close().closeAllConnections())

  function serve(chunks: () => AsyncIterable<string>) {
    const log = world.ctx.log.child({}, { level: "silent" })
    const app = express().use(
      (_req, res) => sendDownload(res, "a.csv", chunks()),
      answerErrors(log),
    )
    server.removeAllListeners("request").on("request", app)
  }
  const ask = async (): Promise<IncomingMessage> =>
    (await once(get({ host: "127.0.0.1", port: port() }), "response"))[0]

  test("waits for a client that is not reading, and stops when it leaves", async () => {
    const offered = 2000
    let [taken, stopped] = [0, false]
    serve(async function* () {
      try {
        while (++taken < offered) yield "x".repeat(100_000)
      } finally {
        stopped = true
      }
    })
    const reply = await ask()
    for (let turn = 0; turn < 20; turn++) await world.api.get("/health")
    expect(stopped).toBe(false)
    reply.destroy()
    await until(() => stopped)
    expect(taken).toBeLessThan(offered / 4)
  })

  test("that fails before its first byte is a plain refusal", async () => {
    serve(() => ({
      [Symbol.asyncIterator]: () => ({ next: () => Promise.reject(new Error("down")) }),
    }))
    const reply = await ask()
    expect([reply.statusCode, reply.headers["content-disposition"]]).toEqual([500, undefined])
    expect(JSON.parse(await text(reply)).error.code).toBe("server_error")
  })

  test.each(["1.1", "1.0"])("that fails part-way resets an HTTP/%s connection", async (version) => {
    const socket = connect(port(), "127.0.0.1")
    const received = once(socket, "data")
    serve(async function* () {
      yield "first half"
      await received
      throw new Error("down")
    })
    socket.write(`GET / HTTP/${version}\r\nHost: localhost\r\n\r\n`)
    await expect(once(socket, "end")).rejects.toMatchObject({ code: "ECONNRESET" })
  })
})
