import { showToast } from "@/components/Common/Toasts"
import { alertsApi } from "@/services/api/alertsApi"
import type { OpenedAlert } from "@/services/gateways/push"
import type { AppThunk } from "@/store/types"
import { type Destination, membershipIn, moved } from "@/store/workspaceSlice"
import { ALERT_KINDS, type AlertType } from "@core/rules/alertKinds"
import type { AlertLink } from "@core/rules/alertLinks"
import { effectiveRoleOf } from "@core/rules/permissions"

const HOME: Destination = { screen: "Home" }

const FIXED_DESTINATIONS: Partial<Record<AlertType, Destination>> = {
  left: { screen: "Team" },
  reported: { screen: "ReportedMessages" },
  newDevice: { screen: "Devices" },
  removedFromConversation: { screen: "Home", params: { screen: "Messages" } },
}

function destinationOf({ type, refId, bookingId }: AlertLink): Destination {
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
      return FIXED_DESTINATIONS[type] ?? { screen: "Member", params: { userId: refId } }
    case "org":
      return FIXED_DESTINATIONS[type] ?? HOME
  }
}

/** Opening a shift or a conversation shows all the news of it, so all of that is read. */
export function markOpened({ id, type, refId }: OpenedAlert): AppThunk {
  const body = id && ALERT_KINDS[type].ref === "org" ? { ids: [id] } : { about: { type, refId } }
  return (dispatch) =>
    void dispatch(alertsApi.endpoints.markAlertsRead.initiate({ body }, { track: false }))
}

/**
 * Gives the screen of an alert's subject, if it can be opened from the tabs that are showing.
 * Otherwise it moves to the right organisation and side. That starts a new history, so the list of
 * alerts is opened there with the link, and Back leads to it.
 */
export function routeAlert({
  orgId,
  type,
  refId,
  bookingId,
}: AlertLink): AppThunk<Destination | undefined> {
  return (dispatch, getState) => {
    const link = { orgId, type, refId, ...(bookingId && { bookingId }) }
    if (type === "newDevice") return destinationOf(link)
    const { workspace } = getState()
    const membership = membershipIn(workspace.me, orgId)
    const role = membership && effectiveRoleOf(membership)
    const { side, ref } = ALERT_KINDS[type]
    if (
      !role ||
      (side === "manager" && role !== "manager") ||
      (ref === "conversation" && role === "former")
    ) {
      showToast("That alert is for another account, or for a role that you no longer have", "error")
      return undefined
    }

    const isSameOrg = workspace.orgId === orgId
    const staysOnMyWork = side === "both" && isSameOrg && workspace.myWork
    const myWork = role === "manager" && (side === "staff" || staysOnMyWork)
    if (isSameOrg && myWork === workspace.myWork) return destinationOf(link)
    const params = { ...link, switched: isSameOrg ? "side" : "organisation" }
    dispatch(moved({ orgId, myWork, destination: { screen: "Alerts", params } }))
    return undefined
  }
}

/** For a tap on a notification that the device displayed. */
export function openAlert(alert: OpenedAlert): AppThunk {
  return (dispatch, getState) => {
    const { userId } = getState().session
    if (!userId || (alert.userId ?? userId) !== userId) return
    dispatch(markOpened(alert))
    const destination = dispatch(routeAlert(alert))
    const { orgId, myWork } = getState().workspace
    if (destination && orgId) dispatch(moved({ orgId, myWork, destination }))
  }
}
