import type { Role } from "./permissions"

/** The switches in Profile. Each alert is under one. */
export const ALERT_CATEGORIES = ["offers", "shifts", "messages", "team"] as const
export type AlertCategory = (typeof ALERT_CATEGORIES)[number]

/** How soon an alert goes by email. `MAIL_TIMINGS` gives the figures. */
export type MailClass = "urgent" | "prompt" | "offer" | "message" | "summary"

interface AlertKind {
  /** The tabs that it belongs to. Only a current manager ever receives a manager's alert. */
  side: Role | "both"
  /** What its `refId` names. */
  ref: "shift" | "booking" | "timesheet" | "conversation" | "user" | "org"
  category: AlertCategory
  /** Null for an alert that is never mailed. */
  mail: MailClass | null
}

export const ALERT_KINDS = {
  offer: { side: "staff", ref: "shift", category: "offers", mail: "offer" },
  offerChanged: { side: "staff", ref: "shift", category: "offers", mail: "prompt" },
  offerCancelled: { side: "staff", ref: "shift", category: "offers", mail: "prompt" },
  offerWithdrawn: { side: "staff", ref: "org", category: "offers", mail: "prompt" },
  notSelected: { side: "staff", ref: "shift", category: "offers", mail: "prompt" },
  confirmed: { side: "staff", ref: "shift", category: "shifts", mail: "urgent" },
  booked: { side: "staff", ref: "shift", category: "shifts", mail: "urgent" },
  changed: { side: "staff", ref: "shift", category: "shifts", mail: "urgent" },
  cancelled: { side: "staff", ref: "shift", category: "shifts", mail: "urgent" },
  checkInDropped: { side: "staff", ref: "shift", category: "shifts", mail: "urgent" },
  repriced: { side: "staff", ref: "booking", category: "shifts", mail: "prompt" },
  didNotWork: { side: "staff", ref: "booking", category: "shifts", mail: "prompt" },
  reminder: { side: "staff", ref: "booking", category: "shifts", mail: "prompt" },
  return: { side: "staff", ref: "timesheet", category: "shifts", mail: "prompt" },
  corrected: { side: "staff", ref: "timesheet", category: "shifts", mail: "prompt" },
  hoursEntered: { side: "staff", ref: "timesheet", category: "shifts", mail: "prompt" },
  approve: { side: "staff", ref: "timesheet", category: "shifts", mail: null },
  dropped: { side: "manager", ref: "shift", category: "team", mail: "urgent" },
  cannotAttend: { side: "manager", ref: "shift", category: "team", mail: "urgent" },
  canAttend: { side: "manager", ref: "shift", category: "team", mail: "urgent" },
  cameAnyway: { side: "manager", ref: "shift", category: "team", mail: "urgent" },
  reported: { side: "manager", ref: "org", category: "team", mail: "prompt" },
  accept: { side: "manager", ref: "shift", category: "team", mail: "summary" },
  available: { side: "manager", ref: "shift", category: "team", mail: "summary" },
  decline: { side: "manager", ref: "shift", category: "team", mail: "summary" },
  submit: { side: "manager", ref: "timesheet", category: "team", mail: "summary" },
  joined: { side: "manager", ref: "user", category: "team", mail: "summary" },
  left: { side: "manager", ref: "org", category: "team", mail: "summary" },
  message: { side: "both", ref: "conversation", category: "messages", mail: "message" },
  removedFromConversation: { side: "both", ref: "org", category: "messages", mail: null },
  newDevice: { side: "both", ref: "user", category: "shifts", mail: null },
  membership: { side: "both", ref: "org", category: "shifts", mail: null },
} as const satisfies Record<string, AlertKind>

export type AlertType = keyof typeof ALERT_KINDS

export const ALERT_TYPES = Object.keys(ALERT_KINDS) as AlertType[]

export function alertTypesWhere(matches: (kind: AlertKind) => boolean): AlertType[] {
  return ALERT_TYPES.filter((type) => matches(ALERT_KINDS[type]))
}

export const MANAGER_ALERT_TYPES = alertTypesWhere(({ side }) => side === "manager")

/** Answers to an offer, which the bell shows as one row for each shift. */
export const REPLY_TYPES: readonly AlertType[] = ["accept", "available", "decline"]

const OWN_SHIFT_TYPES = alertTypesWhere(({ side, ref }) => side === "staff" && ref === "shift")

/** The types that, with the same `refId`, are about the same thing and so are read together. */
export function typesReadWith(type: AlertType): readonly AlertType[] {
  return [REPLY_TYPES, OWN_SHIFT_TYPES].find((types) => types.includes(type)) ?? [type]
}
