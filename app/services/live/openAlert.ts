import { alertsApi } from "@/services/api/alertsApi"
import type { AppThunk } from "@/store/types"
import { type Destination, membershipIn, moved } from "@/store/workspaceSlice"
import type { Alert } from "@core/contract/alerts"
import { ALERT_KINDS } from "@core/rules/alertKinds"
import { effectiveRoleOf } from "@core/rules/permissions"

const HOME: Destination = { screen: "Home" }

function destinationOf({ type, refId, bookingId }: Alert): Destination {
  const { ref, side } = ALERT_KINDS[type]
  switch (ref) {
    case "shift":
      return { screen: side === "manager" ? "Tracker" : "ShiftDetail", params: { shiftId: refId } }
    case "timesheet":
      if (side === "manager") return { screen: "TimesheetReview", params: { timesheetId: refId } }
      return bookingId ? { screen: "TimesheetForm", params: { bookingId } } : HOME
    case "booking":
      return { screen: "TimesheetForm", params: { bookingId: refId } }
    case "conversation":
      return { screen: "Thread", params: { conversationId: refId } }
    case "user":
      return { screen: "Member", params: { userId: refId } }
    case "org":
      return HOME
  }
}

/** Marks an alert read and opens its subject, in the organisation and on the side it belongs to. */
export function openAlert(alert: Alert): AppThunk {
  return (dispatch, getState) => {
    const { session, workspace } = getState()
    if (alert.userId !== session.userId) return
    if (!alert.read) {
      const body = { ids: [alert.id] }
      void dispatch(alertsApi.endpoints.markAlertsRead.initiate({ body }, { track: false }))
    }

    const membership = membershipIn(workspace.me, alert.orgId)
    if (!membership) return
    const { side } = ALERT_KINDS[alert.type]
    const staysOnMyWork = side === "both" && workspace.orgId === alert.orgId && workspace.myWork
    const myWork = effectiveRoleOf(membership) === "manager" && (side === "staff" || staysOnMyWork)
    dispatch(moved({ orgId: alert.orgId, myWork, destination: destinationOf(alert) }))
  }
}
