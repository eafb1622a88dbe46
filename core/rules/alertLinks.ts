import { ALERT_KINDS, ALERT_TYPES, type AlertType, typesReadWith } from "./alertKinds"

/** All that is needed to open an alert's subject. A link holds it, so it outlives the alert. */
export interface AlertLink {
  orgId: string
  type: AlertType
  refId: string
  bookingId?: string | null
}

/** The address in the app that opens an alert's subject, in its own organisation. */
export function alertPath({ orgId, type, refId, bookingId }: AlertLink): string {
  const booking =
    bookingId && ALERT_KINDS[type].ref === "timesheet" ? `&bookingId=${bookingId}` : ""
  return `/alerts?orgId=${orgId}&type=${type}&refId=${refId}${booking}`
}

const ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/

function isId(value: unknown): value is string {
  return typeof value === "string" && ID.test(value)
}

/** Reads the query of such an address, which anyone may have typed. */
export function readAlertLink(query: object | undefined): AlertLink | undefined {
  const { orgId, type, refId, bookingId } = { ...query } as Record<string, unknown>
  const known = ALERT_TYPES.find((name) => name === type)
  if (!known || !isId(orgId) || !isId(refId)) return undefined
  return { orgId, type: known, refId, ...(isId(bookingId) && { bookingId }) }
}

/** Alerts with the same subject replace each other on a device, so that only the latest shows. */
export function alertSubject(alert: AlertLink & { id: string }): string {
  const { id, type, refId, bookingId } = alert
  const { side, ref } = ALERT_KINDS[type]
  if (side === "staff" && (ref === "booking" || ref === "timesheet")) {
    return `hours:${bookingId ?? refId}`
  }
  if (type === "cannotAttend" || type === "canAttend") return `attendance:${bookingId}`
  // Two people who drop one shift, or two changes in one organisation, are separate news.
  const types = typesReadWith(type)
  return types.length > 1 || ref === "conversation" || ref === "timesheet"
    ? `${types[0]}:${refId}`
    : id
}
