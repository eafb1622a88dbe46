import { dayName } from "@/utils/dates"
import type { TrackedOffer } from "@core/contract/offers"
import type { JobRole } from "@core/contract/orgs"
import type { Shift } from "@core/contract/shifts"
import { spanOn } from "@core/rules/localTimes"
import { rateQuestion } from "@core/rules/money"
import { isBooked } from "@core/rules/offers"
import { hasEnded, hasStarted } from "@core/rules/shifts"
import { isolate } from "@core/rules/text"
import { dateIn, formatDate, type Span } from "@core/rules/time"
import { lengthQuestion } from "@core/rules/timeQuestions"

import { changesPay, type ShiftValues } from "./shiftSchema"

const MAX_NAMED = 8

/** "Ada, Bo and Cy". A long list gives no count, since only the tracker's first page is at hand. */
function nameList(people: TrackedOffer[]): string {
  const names = people.slice(0, MAX_NAMED).map(({ name }) => isolate(name))
  if (people.length > MAX_NAMED) names.push("others")
  const last = names.pop() ?? ""
  return names.length > 0 ? `${names.join(", ")} and ${last}` : last
}

/** A further question about a pay rate, which only the web app knows enough to ask. */
export type RateCheck = (typed: { rate: number; role: JobRole; shift?: Shift }) => string | null

export interface Saving {
  values: ShiftValues
  role: JobRole | undefined
  /** Absent for a new shift. */
  shift: Shift | undefined
  /** Everyone who was offered the shift, those booked first. */
  recipients: TrackedOffer[]
  zone: string
  currency: string
  now: number
  checkRate?: RateCheck | undefined
}

function holdsOffer({ status }: TrackedOffer): boolean {
  return status === "pending" || status === "available"
}

function aboutThePast({ values, shift, recipients, zone, now }: Saving, span: Span): string | null {
  if (!shift || shift.status === "draft") return null
  const booked = recipients.filter(isBooked)
  if (hasEnded(span, now) && !hasEnded(shift, now)) {
    const waiting = recipients.filter(holdsOffer)
    return [
      `${formatDate(values.date)}, ${values.start}–${values.end}, is in the past, so this shift will be completed at once.`,
      booked.length > 0 && `${nameList(booked)} will be asked to submit hours for it.`,
      waiting.length > 0 && `Its offer to ${nameList(waiting)} will be withdrawn.`,
    ]
      .filter(Boolean)
      .join(" ")
  }
  if (booked.length === 0) return null
  if (hasStarted(span, now) && !hasStarted(shift, now)) {
    return `${values.start} has already passed, so ${nameList(booked)} will be due there now.`
  }
  if (hasEnded(shift, now) && values.date !== shift.date) {
    const [was, is] = [shift.date, values.date].map((date) => dayName(date, dateIn(now, zone)))
    return `This shift was on ${was}. Moving it to ${is} also moves ${nameList(booked)}, who will no longer be asked for that day's hours.`
  }
  return null
}

function aboutTheRole({ role, shift, recipients }: Saving): string | null {
  if (!role || !shift || role.id === shift.jobRoleId) return null
  const unfit = recipients.filter(({ jobRoles }) => !jobRoles.includes(role.id))
  const [booked, waiting] = [unfit.filter(isBooked), unfit.filter(holdsOffer)]
  return (
    [
      booked.length > 0 &&
        `${nameList(booked)} will stay booked without having the ${role.name} role, until you take them off.`,
      waiting.length > 0 &&
        `The offer to ${nameList(waiting)} will be withdrawn, as it is now for the ${role.name} role.`,
    ]
      .filter(Boolean)
      .join(" ") || null
  )
}

function aboutTheRate({
  values,
  role,
  shift,
  currency,
  checkRate,
}: Saving): (string | null | undefined)[] {
  if (!role || (shift && !changesPay(shift, values))) return []
  const rate = values.payRate
  return [
    rateQuestion({ rate, defaultRate: role.defaultPayRate, currency }),
    checkRate?.({ rate, role, shift }),
  ]
}

/** What a manager should confirm before a save that may be a slip. Empty when nothing is surprising. */
export function saveQuestions(saving: Saving): string[] {
  const { values, shift, zone } = saving
  const { span } = spanOn(values.date, values, zone)
  const hasNewHours = values.start !== shift?.start || values.end !== shift.end
  return [
    span && aboutThePast(saving, span),
    span && hasNewHours && lengthQuestion(span),
    aboutTheRole(saving),
    ...aboutTheRate(saving),
  ].filter((question): question is string => Boolean(question))
}
