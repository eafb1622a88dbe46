import fc from "fast-check"

import { asMailError } from "../../gateways/mailErrors"
import { afterFault, afterOneMail, type Pace, restingPace } from "../../services/alerts/mailPace"
import { DAY, HOUR, MINUTE } from "../support/fakes"

/** The times at which a queue that never empties sends, when it looks after each of these waits. */
function sendTimes(perMinute: number, waits: number[], pace = restingPace(new Date(0)), now = 0) {
  const times: number[] = []
  for (const wait of waits) {
    now += wait
    for (
      let next: Pace | undefined;
      (next = afterOneMail(pace, new Date(now), perMinute));
      pace = next
    )
      times.push(now)
  }
  return times
}
const everySecond = (seconds: number) => Array<number>(seconds).fill(1000)

test("no minute ever holds more mail than the setting allows", () => {
  const waits = fc.array(fc.oneof(fc.nat(3000), fc.nat(2 * MINUTE)), {
    maxLength: 150,
    size: "max",
  })
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 300 }), waits, (perMinute, some) => {
      const times = sendTimes(perMinute, some)
      return times.every((time, at) => (times[at + perMinute] ?? Infinity) - time >= MINUTE - 1)
    }),
    { seed: 13 },
  )
})

test.each([2, 30, 60, 1000])("a backlog flows at nearly %i a minute", (perMinute) => {
  expect(sendTimes(perMinute, everySecond(600)).length).toBeGreaterThanOrEqual(
    Math.min(perMinute * 9, (perMinute - 1) * 10),
  )
})

test("pushback pauses the mail and halves its pace for an hour; an outage only pauses it", () => {
  const start = new Date(0)
  const throttled = afterFault(restingPace(start), start, "throttled")
  expect(afterFault(throttled, new Date(1000), "throttled")).toBe(throttled)
  const times = sendTimes(60, everySecond(3720), throttled)
  const inMinuteFrom = (from: number) =>
    times.filter((time) => time > from && time <= from + MINUTE).length
  expect(times[0]).toBe(20_000)
  expect(inMinuteFrom(MINUTE)).toBeLessThanOrEqual(30)
  expect(inMinuteFrom(HOUR + MINUTE)).toBeGreaterThan(55)
  expect(
    sendTimes(60, everySecond(60), afterFault(restingPace(start), start, "down")).length,
  ).toBeGreaterThan(50)
})

test("a clock that is set back does not hold the mail", () => {
  const ahead = new Date(365 * DAY)
  expect(sendTimes(60, [0], afterFault(restingPace(ahead), ahead, "throttled"))).not.toEqual([])
})

test.each([
  ["RCPT TO", "550 5.1.1 <relay-quota@example.com>: Recipient address rejected", "refused"],
  ["RCPT TO", "550 5.1.10 RESOLVER.ADR.RecipientNotFound", "refused"],
  ["RCPT TO", "550-5.2.1 The email account that you tried to reach is inactive", "refused"],
  ["RCPT TO", "550 No such user here", "refused"],
  ["RCPT TO", "552 5.2.2 Mailbox over quota", "deferred"],
  ["RCPT TO", "450 4.2.0 Greylisted", "deferred"],
  ["RCPT TO", "550 5.4.5 Daily user sending quota exceeded", "throttled"],
  ["MAIL FROM", "421 4.4.2 Message submission rate exceeded", "throttled"],
  ["RCPT TO", "553 5.7.1 Sender address rejected: not owned by user", "down"],
  ["RCPT TO", "550 5.1.0 Sender address rejected: User unknown in table", "down"],
  ["RCPT TO", "550 5.7.54 SMTP; Unable to relay recipient in non-accepted domain", "down"],
  ["RCPT TO", "550 SMTP AUTH required", "down"],
  ["RCPT TO", "554 Transaction failed", "down"],
  ["MAIL FROM", "550 5.1.1 No such user", "down"],
  ["DATA", "554 Spam: user unknown to us", "down"],
])("%s answered with %s is %s", (command, response, reason) => {
  const failure = Object.assign(new Error(), {
    command,
    response,
    responseCode: parseInt(response),
  })
  expect(asMailError(failure)).toMatchObject({ reason, mayHaveGone: false })
})
