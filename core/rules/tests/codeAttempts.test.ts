import fc from "fast-check"

import {
  addCode,
  NO_ATTEMPTS,
  emptyAfter,
  judgeGuess,
  type CodeAttempts,
  type Purpose,
  withdrawCode,
} from "../codeAttempts"

const [SECOND, MINUTE, HOUR, DAY] = [1000, 60_000, 3_600_000, 86_400_000]
const SETTINGS = { seed: 3, numRuns: 300 }

const action = fc.record({
  after: fc.oneof(
    { weight: 30, arbitrary: fc.constantFrom(0, 0, 0, SECOND, 59 * SECOND, MINUTE) },
    { weight: 2, arbitrary: fc.constantFrom(9 * MINUTE, 599 * SECOND, 10 * MINUTE, HOUR) },
    { weight: 1, arbitrary: fc.constantFrom(20 * HOUR) },
  ),
  purpose: fc.constantFrom<Purpose>("signIn", "signIn", "signIn", "deleteAccount"),
  kind: fc.constantFrom("ask", "ask", "failedAsk", "miss", "miss", "miss", "miss", "enter"),
  /** For "enter": how many codes back, among those of every purpose. */
  back: fc.nat(3),
  requestKey: fc.constantFrom(undefined, undefined, "a", "b"),
})
const history = fc.array(action, { maxLength: 250, size: "max" })

/** Plays a history, and keeps a plain log of it to judge the attempts by. */
function play(actions) {
  let attempts: CodeAttempts = NO_ATTEMPTS
  let now = DAY
  const codes: { hash: string; purpose: Purpose; at: number; misses: number; used: boolean }[] = []
  const misses: number[] = []
  const guesses: { deserved: boolean; kind: string }[] = []

  actions.forEach(({ after, purpose, kind, back, requestKey }, index) => {
    now += after
    if (kind === "ask" || kind === "failedAsk") {
      const hash = `code ${index}`
      const { next } = addCode(attempts, { purpose, hash }, now)
      if (!next) return
      attempts = kind === "ask" ? next : withdrawCode(next, hash, now).next!
      if (kind === "ask") codes.push({ hash, purpose, at: now, misses: 0, used: false })
      return
    }
    const hash = (kind === "enter" && codes.at(-1 - back)?.hash) || `guess ${index}`
    const own = codes.filter((code) => code.purpose === purpose)
    const live = own.slice(-2).filter((c) => !c.used && c.misses < 5 && now - c.at < 10 * MINUTE)
    const paused = misses.filter((at) => now - at < DAY).length >= 20
    const { outcome, next } = judgeGuess(attempts, { purpose, hash, requestKey, grantId: "g" }, now)
    guesses.push({ deserved: !paused && live.some((c) => c.hash === hash), kind: outcome.kind })
    if (outcome.kind === "right") own.forEach((code) => (code.used = true))
    else if (next) {
      live.forEach((code) => code.misses++)
      misses.push(now)
    }
    attempts = JSON.parse(JSON.stringify(next ?? attempts))
  })
  return { attempts, now, codes, misses, guesses }
}

const mostWithin = (times: number[], span: number) =>
  Math.max(0, ...times.map((from) => times.filter((at) => at >= from && at < from + span).length))

it("admits exactly the two newest unused codes of a purpose, in their time and tries", () => {
  const kinds = new Set<string>()
  fc.assert(
    fc.property(history, (actions) => {
      const { guesses } = play(actions)
      guesses.forEach(({ kind }) => kinds.add(kind))
      expect(guesses.filter(({ deserved, kind }) => deserved !== (kind === "right"))).toEqual([])
    }),
    SETTINGS,
  )
  expect([...kinds].sort()).toEqual(["expired", "locked", "paused", "repeat", "right", "wrong"])
})

it("never passes 20 misses a day or 10 codes an hour, and stays small", () => {
  fc.assert(
    fc.property(history, (actions) => {
      const { attempts, codes, misses } = play(actions)
      expect(mostWithin(misses, DAY)).toBeLessThanOrEqual(20)
      expect(
        mostWithin(
          codes.map(({ at }) => at),
          HOUR,
        ),
      ).toBeLessThanOrEqual(10)
      expect(Object.values(attempts).flat().length).toBeLessThanOrEqual(50)
    }),
    SETTINGS,
  )
})

it("tells nothing about a guess that it does not count", () => {
  fc.assert(
    fc.property(history, (actions) => {
      const { attempts, now, codes } = play(actions)
      const judge = (hash: string) =>
        judgeGuess(attempts, { purpose: "signIn", hash, grantId: "g" }, now)
      const blind = judge("no code")
      if (blind.next) return
      for (const { hash } of codes) expect(judge(hash)).toEqual(blind)
    }),
    SETTINGS,
  )
})

it("names a wait that is exactly long enough", () => {
  fc.assert(
    fc.property(history, (actions) => {
      const { attempts, now } = play(actions)
      const waitAt = (at: number) =>
        addCode(attempts, { purpose: "signIn", hash: "new" }, at).outcome
      const seconds = waitAt(now)?.seconds
      if (!seconds) return
      expect(waitAt(now + (seconds - 1) * SECOND)?.seconds).toBe(1)
      expect(waitAt(now + seconds * SECOND)).toBeNull()
    }),
    SETTINGS,
  )
})

it("can be swept at `emptyAfter` without changing anything", () => {
  fc.assert(
    fc.property(history, (actions) => {
      const { attempts } = play(actions)
      const ask = (from: CodeAttempts) =>
        addCode(from, { purpose: "signIn", hash: "new" }, emptyAfter(attempts))
      expect(ask(attempts)).toEqual(ask(NO_ATTEMPTS))
    }),
    SETTINGS,
  )
})
