import { TIMESHEET_PILLS } from "@/components/Shifts/statuses"
import type { TrackedOffer } from "@core/contract/offers"
import type { Shift } from "@core/contract/shifts"
import { isBooked, type OfferClosure } from "@core/rules/offers"
import { timeIn } from "@core/rules/time"

const UNANSWERED: Partial<Record<OfferClosure, string>> = {
  filled: "Withdrawn when the shift filled",
  ended: "Withdrawn when the shift ended",
  cancelled: "Withdrawn when the shift was cancelled",
}

function present(lines: (string | false | null | undefined)[]): string[] {
  return lines.filter((line): line is string => Boolean(line))
}

/** What a manager should know about a person on the tracker. Warnings call for action. */
export function remarksOn(
  offer: TrackedOffer,
  shift: Shift,
): { notes: string[]; warnings: string[] } {
  const { status, outcome, closedBy, availability, checkInAt, timesheet, active } = offer
  const isUndecided = status === "available" || status === "pending"
  const isOn = isBooked(offer)
  const lacksRole = active && !offer.jobRoles.includes(shift.jobRoleId)
  const why = offer.cannotAttendReason ? `: “${offer.cannotAttendReason}”` : ""
  return {
    warnings: present([
      offer.cannotAttendAt && `Cannot make it${why}`,
      offer.seen === false && !checkInAt && !timesheet && "Not seen yet",
      offer.checkInCaveat,
    ]),
    notes: present([
      offer.seen && "Seen",
      isUndecided && availability === "booked" && "On another shift then",
      isUndecided && availability === "unavailable" && "Calendar says unavailable",
      outcome === "neverReplied" && closedBy && UNANSWERED[closedBy],
      !active && "No longer a member",
      lacksRole && (isOn || closedBy === "ineligible") && `No ${shift.jobRoleName} role`,
      checkInAt && `Checked in ${timeIn(checkInAt, shift.timezone)}`,
      timesheet && `Hours ${TIMESHEET_PILLS[timesheet.status].label.toLowerCase()}`,
    ]),
  }
}
