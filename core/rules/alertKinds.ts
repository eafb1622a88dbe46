import type { Role } from "./permissions"

interface AlertKind {
  /** The tabs that it belongs to. Only a current manager ever receives a manager's alert. */
  side: Role | "both"
  /** What its `refId` names. */
  ref: "shift" | "booking" | "timesheet" | "conversation" | "user" | "org"
  /** Goes by email when no open app received it. */
  emailed: boolean
}

export const ALERT_KINDS = {
  offer: { side: "staff", ref: "shift", emailed: true },
  confirmed: { side: "staff", ref: "shift", emailed: true },
  notSelected: { side: "staff", ref: "shift", emailed: true },
  changed: { side: "staff", ref: "shift", emailed: true },
  cancelled: { side: "staff", ref: "shift", emailed: true },
  approve: { side: "staff", ref: "timesheet", emailed: false },
  return: { side: "staff", ref: "timesheet", emailed: true },
  reminder: { side: "staff", ref: "booking", emailed: true },
  accept: { side: "manager", ref: "shift", emailed: false },
  available: { side: "manager", ref: "shift", emailed: false },
  decline: { side: "manager", ref: "shift", emailed: false },
  submit: { side: "manager", ref: "timesheet", emailed: false },
  joined: { side: "manager", ref: "user", emailed: false },
  left: { side: "manager", ref: "org", emailed: false },
  message: { side: "both", ref: "conversation", emailed: false },
  membership: { side: "both", ref: "org", emailed: false },
} as const satisfies Record<string, AlertKind>

export type AlertType = keyof typeof ALERT_KINDS

export const ALERT_TYPES = Object.keys(ALERT_KINDS) as AlertType[]

export const MANAGER_ALERT_TYPES = ALERT_TYPES.filter(
  (type) => ALERT_KINDS[type].side === "manager",
)
