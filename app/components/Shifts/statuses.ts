import Ban from "lucide-react-native/icons/ban"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import Check from "lucide-react-native/icons/check"
import Hand from "lucide-react-native/icons/hand"
import Hourglass from "lucide-react-native/icons/hourglass"
import Lock from "lucide-react-native/icons/lock"
import Minus from "lucide-react-native/icons/minus"
import Pencil from "lucide-react-native/icons/pencil"
import Send from "lucide-react-native/icons/send"
import Undo from "lucide-react-native/icons/undo-2"
import UserMinus from "lucide-react-native/icons/user-minus"
import X from "lucide-react-native/icons/x"

import type { IconShape } from "@/components/Common/Icon"
import type { PillTone } from "@/components/Common/Pill"
import type { AvailabilityHint } from "@core/contract/offers"
import type { OfferStatus, ReplyOutcome } from "@core/rules/offers"
import {
  type ShiftMode,
  type ShiftState,
  type ShiftStatus,
  shiftStatusAt,
} from "@core/rules/shifts"
import { counted } from "@core/rules/text"
import type { TimesheetStatus } from "@core/rules/timesheets"

export interface StatusPill {
  label: string
  tone: PillTone
  icon?: IconShape
}

export const SHIFT_PILLS: Record<ShiftStatus, StatusPill> = {
  draft: { label: "Draft", tone: "grey", icon: Pencil },
  offered: { label: "Offered", tone: "yellow", icon: Send },
  filled: { label: "Filled", tone: "green", icon: Check },
  cancelled: { label: "Cancelled", tone: "red", icon: Ban },
  completed: { label: "Completed", tone: "grey", icon: Check },
}

export function openPlacesPill(places: number): StatusPill {
  return { label: counted(places, "open place"), tone: "yellow" }
}

/** A shift on offer says how many places are open. */
export function shiftPill(shift: ShiftState, now: number): StatusPill {
  const status = shiftStatusAt(shift, now)
  return status === "offered" ? openPlacesPill(shift.places - shift.filled) : SHIFT_PILLS[status]
}

export const OFFER_PILLS: Record<OfferStatus, StatusPill> = {
  pending: { label: "Pending", tone: "yellow", icon: Hourglass },
  accepted: { label: "Accepted", tone: "green", icon: Check },
  available: { label: "Available", tone: "yellow", icon: Hand },
  declined: { label: "Declined", tone: "red", icon: X },
  confirmed: { label: "Confirmed", tone: "green", icon: Check },
  notSelected: { label: "Not selected", tone: "grey", icon: Minus },
  withdrawn: { label: "Withdrawn", tone: "grey", icon: Minus },
}

/** An offer as its manager reads it. */
export const OUTCOME_PILLS: Record<ReplyOutcome, StatusPill> = {
  ...OFFER_PILLS,
  gaveUp: { label: "Gave up their place", tone: "red", icon: X },
  takenOff: { label: "Taken off", tone: "grey", icon: UserMinus },
  didNotWork: { label: "Did not work", tone: "red", icon: Ban },
  neverReplied: { label: "Never replied", tone: "grey", icon: Minus },
  cancelled: { label: "Cancelled", tone: "grey", icon: Ban },
}

export const TIMESHEET_PILLS: Record<TimesheetStatus, StatusPill> = {
  draft: { label: "Draft", tone: "grey", icon: Pencil },
  submitted: { label: "Submitted", tone: "yellow", icon: Hourglass },
  approved: { label: "Approved", tone: "green", icon: Lock },
  returned: { label: "Returned", tone: "red", icon: Undo },
}

export const AVAILABILITY_PILLS: Record<AvailabilityHint, StatusPill> = {
  available: { label: "Available", tone: "green", icon: Check },
  unavailable: { label: "Unavailable", tone: "red", icon: X },
  booked: { label: "Already booked", tone: "blue", icon: CalendarCheck },
  unknown: { label: "Not set", tone: "grey" },
}

export const BOOKED_PILL: StatusPill = { label: "Booked", tone: "blue", icon: CalendarCheck }
export const HOURS_DUE_PILL: StatusPill = { label: "Hours due", tone: "yellow", icon: Pencil }

export const MODE_NAMES: Record<ShiftMode, string> = {
  first: "First to accept",
  confirm: "Manager confirms",
}
