import { ALERT_KINDS, type AlertType, REPLY_TYPES } from "@core/rules/alertKinds"
import { alertPath, alertSubject } from "@core/rules/alertLinks"
import { counted, isolate } from "@core/rules/text"

import type { MailDraft, Paragraph } from "../../gateways/mailLayout"
import type { ShiftRow } from "../shifts/shifts.queries"
import { offerLabel, shiftLabel } from "../shifts/shiftWording"
import type { WaitingAlert } from "./alertMail.queries"
import { MAIL_TIMINGS } from "./alertTimings"
import { placesFilled } from "./replySummary.service"

const MAX_ITEMS = 100

/** What the alerts are about, as it is at the moment of sending. */
export interface CurrentState {
  shifts: Map<string, ShiftRow>
  /** A summary of the replies, by shift. */
  replies: Map<string, string>
  conversations: Map<string, { title: string; unread: number; lines: string[] }>
}

/** One thing that a mail tells of, with a link to it. */
interface Item {
  alert: WaitingAlert
  /** The subject of a mail that leads with it. */
  headline: string
  text: string
  priority: number
}

const HEADLINES: Record<AlertType, string> = {
  offer: "Shift offer",
  offerChanged: "Offer changed",
  offerCancelled: "Offer cancelled",
  offerWithdrawn: "Offers withdrawn",
  notSelected: "Not selected",
  confirmed: "You are booked",
  booked: "You are booked",
  changed: "Shift changed",
  cancelled: "Booking cancelled",
  checkInDropped: "Check in again",
  repriced: "Pay rate changed",
  didNotWork: "Marked as not worked",
  reminder: "Reminder to submit your hours",
  return: "Timesheet returned",
  corrected: "Hours corrected",
  hoursEntered: "Hours entered for you",
  approve: "Hours approved",
  dropped: "A place is open again",
  cannotAttend: "Someone cannot make it",
  canAttend: "Someone can make it after all",
  cameAnyway: "Someone checked in after being taken off",
  reported: "A message was reported",
  accept: "Replies",
  available: "Replies",
  decline: "Replies",
  submit: "Hours to review",
  joined: "Someone joined",
  left: "Someone left",
  message: "Unread messages",
  removedFromConversation: "Removed from a conversation",
  newDevice: "New sign-in",
  membership: "Your role",
}

const LINK_LABELS: Record<(typeof ALERT_KINDS)[AlertType]["ref"], string> = {
  shift: "Open the shift",
  booking: "Open the timesheet",
  timesheet: "Open the timesheet",
  conversation: "Open the conversation",
  user: "Open their page",
  org: "Open the app",
}

/** The alerts, oldest first, that tell a worker of one shift. An alert's own text may be out of date. */
function ownShiftText(alerts: WaitingAlert[], latest: WaitingAlert, shift: ShiftRow): string {
  const ofType = (...types: AlertType[]): WaitingAlert[] =>
    alerts.filter(({ type }) => types.includes(type))
  const terms = offerLabel({ ...shift, payRate: latest.bookedRate ?? shift.payRate })
  const notes = shift.notes ? [`Notes: ${shift.notes}`] : []
  const [booking] = ofType("confirmed", "booked").slice(-1)
  const changes = ofType("changed", "offerChanged")
  // A cancellation that came before a new offer of the same shift is still news.
  const endings = ofType("cancelled", "offerCancelled", "notSelected", "checkInDropped")
  const lines = endings.map(({ text }) => text)

  if (booking) {
    const by = booking.type === "booked" && booking.actorName
    lines.push(`${by ? `${isolate(by)} booked you` : "You are booked"}: ${terms}`, ...notes)
  } else if (ofType("offer").length > 0) lines.push(`New offer: ${terms}`)
  else if (changes.length === 1 && latest.type === "changed") {
    lines.push(latest.text, `It is now: ${terms}`)
  } else if (changes.length > 0) {
    const what = latest.bookedRate === null ? "A shift that you were offered" : "Your shift"
    lines.push(`${what} has changed. It is now: ${terms}`, ...notes)
  }
  return lines.join("\n")
}

function textOf(
  alerts: WaitingAlert[],
  latest: WaitingAlert,
  state: CurrentState,
): string | undefined {
  const { type, refId, shiftId, text } = latest
  if (type === "message") {
    const { title = "", unread = 0, lines = [] } = state.conversations.get(refId) ?? {}
    if (lines.length === 0) return undefined
    return [`${counted(unread, "unread message")} in ${title}:`, ...lines].join("\n")
  }
  const shift = state.shifts.get(shiftId ?? "")
  if (!shift) return text
  const { side, ref } = ALERT_KINDS[type]
  if (side === "staff" && ref === "shift") return ownShiftText(alerts, latest, shift)
  if (REPLY_TYPES.includes(type)) return state.replies.get(shift.id)
  if (type === "dropped" || type === "cannotAttend") {
    return `${text}\nNow: ${shiftLabel(shift)}, ${placesFilled(shift)}`
  }
  if (type === "submit") return text
  // Each change to someone's hours or pay is told, in order. Two reminders are one.
  const reminder = `Submit your hours for ${shiftLabel(shift)}`
  return [
    ...new Set(alerts.map((alert) => (alert.type === "reminder" ? reminder : alert.text))),
  ].join("\n")
}

function priorityOf({ type }: WaitingAlert): number {
  return MAIL_TIMINGS[ALERT_KINDS[type].mail ?? "summary"].priority
}

function itemsOf(alerts: WaitingAlert[], state: CurrentState): Item[] {
  const bySubject = new Map<string, WaitingAlert[]>()
  for (const alert of alerts) {
    const subject = alertSubject(alert)
    bySubject.set(subject, [...(bySubject.get(subject) ?? []), alert])
  }
  const items = [...bySubject.values()].flatMap((same): Item[] => {
    const latest = same.at(-1)
    const text = latest && textOf(same, latest, state)
    if (!latest || !text) return []
    // Someone who has not heard of a booking or an offer is told of that, and not of a change to it.
    const lead =
      same.findLast(({ type }) => ["confirmed", "booked", "offer"].includes(type)) ?? latest
    const name = (state.shifts.get(lead.shiftId ?? "") ?? state.conversations.get(lead.refId))
      ?.title
    const headline = [HEADLINES[lead.type], name].filter(Boolean).join(": ")
    return [{ alert: lead, headline, text, priority: Math.min(...same.map(priorityOf)) }]
  })
  const isOffer = ({ alert }: Item): number => Number(alert.type === "offer")
  return items.sort((a, b) => a.priority - b.priority || isOffer(a) - isOffer(b))
}

function subjectOf([first, ...rest]: [Item, ...Item[]]): string {
  if (rest.length === 0) return first.headline
  if ([first, ...rest].every(({ alert }) => alert.type === "offer"))
    return `${rest.length + 1} shift offers`
  return `${first.headline}, and ${counted(rest.length, "more update")}`
}

/** One mail of all these alerts, the most pressing first. Undefined if nothing is left to tell. */
export function composeAlertMail(
  alerts: WaitingAlert[],
  state: CurrentState,
  publicUrl: string,
  unsubscribeUrl: string,
): Omit<MailDraft, "to"> | undefined {
  const items = itemsOf(alerts, state)
  const [first, ...rest] = items
  if (!first) return undefined
  const orgNames = [...new Set(items.map(({ alert }) => alert.orgName))]

  const paragraphs = items.slice(0, MAX_ITEMS).map(({ alert, text }): Paragraph => ({
    text: orgNames.length > 1 ? `From ${alert.orgName}:\n${text}` : text,
    link: { label: LINK_LABELS[ALERT_KINDS[alert.type].ref], url: publicUrl + alertPath(alert) },
  }))
  if (items.length > MAX_ITEMS) {
    const link = { label: "Open your alerts", url: `${publicUrl}/alerts` }
    paragraphs.push({ text: `And ${items.length - MAX_ITEMS} more.`, link })
  }
  return {
    subject: `${subjectOf([first, ...rest])} (${orgNames.join(", ")})`,
    paragraphs: [
      ...(orgNames.length === 1 ? [`From ${first.alert.orgName}:`] : []),
      ...paragraphs,
      {
        text: "Profile has a switch for each kind of alert.",
        link: { label: "Stop all these emails", url: unsubscribeUrl },
      },
    ],
    unsubscribeUrl,
  }
}
