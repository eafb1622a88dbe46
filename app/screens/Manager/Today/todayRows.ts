import type { TodayShift } from "@core/contract/home"
import { hasEnded } from "@core/rules/shifts"

/** More coming shifts than this are folded, so that what needs the manager stays within reach. */
const NEXT_AT_FIRST = 4

export type Fold = "next" | "ended"

export type TodayRow = { key: string } & (
  | { kind: "shift"; shift: TodayShift; heading?: string }
  | { kind: "fold"; fold: Fold; count: number }
  | { kind: "nothingLeft"; anyEnded: boolean }
  | { kind: "agenda" }
)

function cards(shifts: TodayShift[], heading?: string): TodayRow[] {
  return shifts.map((shift, at) => ({
    kind: "shift",
    key: shift.shiftId,
    shift,
    heading: at === 0 ? heading : undefined,
  }))
}

function foldRow(fold: Fold, count: number): TodayRow[] {
  return count > 0 ? [{ kind: "fold", key: fold, fold, count }] : []
}

/** Today from the top: what is running, what is next, what needs the manager, then what has ended. */
export function todayRows(
  shifts: TodayShift[],
  now: number,
  unfolded: readonly Fold[],
): TodayRow[] {
  const ended = shifts.filter((shift) => hasEnded(shift, now))
  const next = shifts.filter(({ startsAt }) => Date.parse(startsAt) > now)
  const running = shifts.filter((shift) => !ended.includes(shift) && !next.includes(shift))
  const nextShown = unfolded.includes("next") ? next : next.slice(0, NEXT_AT_FIRST)
  const nothingLeft: TodayRow[] =
    shifts.length > ended.length
      ? []
      : [{ kind: "nothingLeft", key: "nothingLeft", anyEnded: ended.length > 0 }]
  return [
    ...cards(running, "On now"),
    ...cards(nextShown, "Next today"),
    ...foldRow("next", next.length - nextShown.length),
    { kind: "agenda", key: "agenda" },
    ...nothingLeft,
    ...foldRow("ended", ended.length),
    ...cards(unfolded.includes("ended") ? ended : []),
  ]
}
