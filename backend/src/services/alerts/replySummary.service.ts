import { counted, isolate, shownName } from "@core/rules/text"

import type { Tx } from "../../database/client"
import { readShifts, type ShiftRow } from "../shifts/shifts.queries"
import { shiftLabel } from "../shifts/shiftWording"
import { type ReplyTally, tallyReplies } from "./alertList.queries"

const ANSWERS = ["booked", "available", "declined"] as const

function sentenceFor({ answer, count, names }: ReplyTally): string {
  const people = names.map((name) => isolate(shownName(name)))
  if (count > names.length) people.push(counted(count - names.length, "other"))
  const verb = answer === "declined" ? answer : `${count === 1 ? "is" : "are"} ${answer}`
  return `${new Intl.ListFormat("en-GB").format(people)} ${verb}.`
}

export function placesFilled({ filled, places }: ShiftRow): string {
  return `${filled} of ${counted(places, "place")} filled.`
}

/** For each shift, its replies as they stand now, in a few sentences. */
export async function summariseReplies(
  db: Tx,
  now: Date,
  shiftIds: string[],
): Promise<Map<string, string>> {
  if (shiftIds.length === 0) return new Map()
  const tallies = await tallyReplies(db, shiftIds)
  const shifts = await readShifts(db, now, shiftIds)
  return new Map(
    shifts.map((shift) => {
      const own = ANSWERS.flatMap((answer) =>
        tallies.filter((tally) => tally.shiftId === shift.id && tally.answer === answer),
      )
      return [
        shift.id,
        [`${shiftLabel(shift)}:`, ...own.map(sentenceFor), placesFilled(shift)].join(" "),
      ]
    }),
  )
}
