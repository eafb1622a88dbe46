// Every rule about emailed codes, as pure functions of one address's attempts.
// Times are in milliseconds.

export const CODE_DIGITS = 6
export const CODE_LIFE_SECONDS = 600
export const RESEND_SECONDS = 60
const TRIES_PER_CODE = 5
const LIVE_CODES = 2
const CODES_PER_HOUR = 10
export const MISSES_PER_DAY = 20
const REPEAT_SECONDS = 120

const MAX_CLOCK_SKEW = 5000
const HOUR = 3_600_000
const DAY = 24 * HOUR

/** A code serves one purpose. The hourly and daily limits span them all. */
export type Purpose = "signIn" | "deleteAccount" | "oldAddress" | "newAddress"

interface Secret {
  purpose: Purpose
  hash: string
  at: number
  misses: number
}

interface Code extends Secret {
  /** The request that last missed, so that repeating it after a lost reply costs nothing. */
  missedBy?: string
  /** The mail server did not answer in time, so the code may or may not have been delivered. */
  unconfirmed?: true
}

/** A used code, which the request that used it may present again. */
interface Receipt extends Secret {
  requestKey: string
  grantId: string
}

export interface CodeAttempts {
  /** Oldest first, as is every list here. */
  codes: Code[]
  receipts: Receipt[]
  sent: number[]
  missed: number[]
  warned: number[]
}

export const NO_ATTEMPTS: CodeAttempts = {
  codes: [],
  receipts: [],
  sent: [],
  missed: [],
  warned: [],
}

/** With no `next`, the step changed nothing. */
export interface Step<Outcome> {
  outcome: Outcome
  next?: CodeAttempts
}

export interface Wait {
  kind: "tooSoon" | "tooManyCodes" | "paused"
  seconds: number
}

export type Verdict =
  | { kind: "right" | "repeat"; grantId: string }
  | { kind: "wrong"; attemptsLeft: number }
  | { kind: "expired" }
  /** `wait` is what stands between the user and a new code. */
  | { kind: "locked"; wait: Wait | null }
  | Wait

export interface Guess {
  purpose: Purpose
  hash: string
  requestKey?: string
  /** Names what a right guess is given, such as a session, so that a repeat can find it. */
  grantId: string
}

function withoutExpired(attempts: CodeAttempts, now: number): CodeAttempts {
  return {
    codes: attempts.codes.filter(({ at }) => now < at + CODE_LIFE_SECONDS * 1000),
    receipts: attempts.receipts.filter(({ at }) => now <= at + REPEAT_SECONDS * 1000),
    sent: attempts.sent.filter((at) => now < at + HOUR),
    missed: attempts.missed.filter((at) => now < at + DAY),
    warned: attempts.warned.filter((at) => now < at + DAY),
  }
}

/**
 * Moves times that were written while the clock was ahead back to now, so that no wait outlasts its
 * rule. Undefined if there are none. Small differences between nodes' clocks are left alone.
 */
export function withoutFutureTimes(attempts: CodeAttempts, now: number): CodeAttempts | undefined {
  let moved = false
  const bounded = (at: number): number => {
    if (at <= now + MAX_CLOCK_SKEW) return at
    moved = true
    return now
  }
  const corrected = {
    codes: attempts.codes.map((code) => ({ ...code, at: bounded(code.at) })),
    receipts: attempts.receipts.map((receipt) => ({ ...receipt, at: bounded(receipt.at) })),
    sent: attempts.sent.map(bounded),
    missed: attempts.missed.map(bounded),
    warned: attempts.warned.map(bounded),
  }
  return moved ? corrected : undefined
}

/** The time after which everything in these attempts has expired, so they can be deleted. */
export function emptyAfter({ codes, receipts, sent, missed, warned }: CodeAttempts): number {
  const hourly = [...sent, ...[...codes, ...receipts].map(({ at }) => at)].map((at) => at + HOUR)
  return Math.max(0, ...hourly, ...[...missed, ...warned].map((at) => at + DAY))
}

function waitFor(kind: Wait["kind"], since: number | undefined, span: number, now: number): Wait[] {
  const seconds = since === undefined ? 0 : Math.ceil((since + span - now) / 1000)
  return seconds > 0 ? [{ kind, seconds }] : []
}

function pauseOf({ missed }: CodeAttempts, now: number): Wait[] {
  return waitFor("paused", missed[missed.length - MISSES_PER_DAY], DAY, now)
}

function codesFor({ codes }: CodeAttempts, purpose: Purpose): Code[] {
  return codes.filter((code) => code.purpose === purpose)
}

/** The codes that a guess is judged against. One that surely went is not pushed out by doubtful ones. */
function currentCodes(attempts: CodeAttempts, purpose: Purpose): Code[] {
  const codes = codesFor(attempts, purpose)
  const newest = codes.slice(-LIVE_CODES)
  const delivered = lastDelivered(codes)
  return !delivered || newest.includes(delivered) ? newest : [delivered, ...newest.slice(1)]
}

function lastDelivered(codes: Code[]): Code | undefined {
  return codes.filter(({ unconfirmed }) => !unconfirmed).pop()
}

/** The longest of the waits before another code may be sent. */
function waitToSend(attempts: CodeAttempts, purpose: Purpose, now: number): Wait | null {
  const waits = [
    ...pauseOf(attempts, now),
    ...waitFor("tooManyCodes", attempts.sent[attempts.sent.length - CODES_PER_HOUR], HOUR, now),
    ...waitFor(
      "tooSoon",
      lastDelivered(codesFor(attempts, purpose))?.at,
      RESEND_SECONDS * 1000,
      now,
    ),
  ]
  return waits.sort((a, b) => b.seconds - a.seconds)[0] ?? null
}

export function addCode(
  stored: CodeAttempts,
  { purpose, hash }: Pick<Secret, "purpose" | "hash">,
  now: number,
): Step<(Wait & { codeLiveSeconds: number }) | null> {
  const attempts = withoutExpired(stored, now)
  const wait = waitToSend(attempts, purpose, now)
  if (wait) return { outcome: { ...wait, codeLiveSeconds: liveSeconds(attempts, purpose, now) } }
  // The code that this one displaces is kept, so that it can return if the mail fails.
  const kept = currentCodes(attempts, purpose)
  const codes = attempts.codes.filter((code) => code.purpose !== purpose || kept.includes(code))
  codes.push({ purpose, hash, at: now, misses: 0 })
  return { outcome: null, next: { ...attempts, codes, sent: [...attempts.sent, now] } }
}

/** Undoes `addCode` for a code whose mail did not go. Wrong tries made meanwhile still count. */
export function withdrawCode(attempts: CodeAttempts, hash: string, at: number): Step<void> {
  const entry = attempts.sent.indexOf(at)
  const codes = attempts.codes.filter((code) => code.hash !== hash || code.at !== at)
  const sent = attempts.sent.filter((_, index) => index !== entry)
  return { outcome: undefined, next: { ...attempts, codes, sent } }
}

/** Keeps a code whose mail may have gone, and lets another be asked for at once. */
export function markUnconfirmed(attempts: CodeAttempts, hash: string, at: number): Step<void> {
  const codes = attempts.codes.map((code) =>
    code.hash === hash && code.at === at ? { ...code, unconfirmed: true as const } : code,
  )
  return { outcome: undefined, next: { ...attempts, codes } }
}

function hasTries({ misses }: Secret): boolean {
  return misses < TRIES_PER_CODE
}

function liveCodes(attempts: CodeAttempts, purpose: Purpose): Code[] {
  return currentCodes(attempts, purpose).filter(hasTries)
}

/** How long the newest code that would be accepted has left, or 0 if none would be. */
function liveSeconds(attempts: CodeAttempts, purpose: Purpose, now: number): number {
  const newest = liveCodes(attempts, purpose).pop()
  if (!newest || pauseOf(attempts, now).length > 0) return 0
  return Math.ceil((newest.at - now) / 1000) + CODE_LIFE_SECONDS
}

/** What someone who has not given a right code is told. It never depends on what they gave. */
function refusalOf(attempts: CodeAttempts, purpose: Purpose, now: number): Verdict {
  const live = liveCodes(attempts, purpose)
  if (live.length === 0 && codesFor(attempts, purpose).length > 0) {
    return { kind: "locked", wait: waitToSend(attempts, purpose, now) }
  }
  const [pause] = pauseOf(attempts, now)
  if (pause) return pause
  if (live.length === 0) return { kind: "expired" }
  const onCode = TRIES_PER_CODE - Math.min(...live.map(({ misses }) => misses))
  return { kind: "wrong", attemptsLeft: Math.min(onCode, MISSES_PER_DAY - attempts.missed.length) }
}

export function judgeGuess(stored: CodeAttempts, guess: Guess, now: number): Step<Verdict> {
  const { purpose, hash, requestKey, grantId } = guess
  const attempts = withoutExpired(stored, now)
  const live = liveCodes(attempts, purpose)
  const receipts = attempts.receipts.filter(
    (receipt) => receipt.purpose === purpose && receipt.requestKey === requestKey,
  )
  const judged: Secret[] = [...live, ...receipts.filter(hasTries)]
  const missedBy = requestKey && requestKey + hash
  const alreadyMissed = missedBy !== undefined && live[live.length - 1]?.missedBy === missedBy
  if (judged.length === 0 || alreadyMissed || pauseOf(attempts, now).length > 0) {
    return { outcome: refusalOf(attempts, purpose, now) }
  }

  if (live.some((code) => code.hash === hash)) {
    const receipt = requestKey ? [{ purpose, hash, at: now, misses: 0, requestKey, grantId }] : []
    const codes = attempts.codes.filter((code) => code.purpose !== purpose)
    const next = { ...attempts, codes, receipts: [...attempts.receipts, ...receipt] }
    return { outcome: { kind: "right", grantId }, next }
  }
  const repeated = receipts.find((receipt) => hasTries(receipt) && receipt.hash === hash)
  if (repeated) return { outcome: { kind: "repeat", grantId: repeated.grantId } }

  const counted = <Kept extends Secret>(kept: Kept, extra?: object): Kept =>
    judged.includes(kept) ? { ...kept, ...extra, misses: kept.misses + 1 } : kept
  const next = {
    ...attempts,
    codes: attempts.codes.map((code) => counted(code, { missedBy })),
    receipts: attempts.receipts.map((receipt) => counted(receipt)),
    missed: [...attempts.missed, now],
  }
  return { outcome: refusalOf(next, purpose, now), next }
}

/** True for the one caller in a day who should tell the owner that their address is paused. */
export function claimWarning(stored: CodeAttempts, now: number): Step<boolean> {
  const attempts = withoutExpired(stored, now)
  if (pauseOf(attempts, now).length === 0 || attempts.warned.length > 0) return { outcome: false }
  return { outcome: true, next: { ...attempts, warned: [now] } }
}

export function releaseWarning(attempts: CodeAttempts): Step<void> {
  return { outcome: undefined, next: { ...attempts, warned: [] } }
}

/** How long the daily or the hourly limit still holds back a new code, or 0. */
export function pausedSeconds(stored: CodeAttempts, now: number): number {
  const wait = waitToSend(withoutExpired(stored, now), "signIn", now)
  return wait && wait.kind !== "tooSoon" ? wait.seconds : 0
}

/** Forgets the counts and the codes that were guessed at. True if there was a wait to clear. */
export function clearWaits(stored: CodeAttempts, now: number): Step<boolean> {
  const wait = waitToSend(withoutExpired(stored, now), "signIn", now)
  return { outcome: wait !== null, next: NO_ATTEMPTS }
}
