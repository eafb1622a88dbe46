import { api } from "@/services/api/api"
import type { AppThunk } from "@/store/types"
import { type Alert, alertRoutes } from "@core/contract/alerts"
import { MAX_UNREAD_ALERTS } from "@core/contract/home"
import { REPLY_TYPES } from "@core/rules/alertKinds"

import { patchCounts } from "./homeCounts"
import { rereadRequested } from "./rereads"

/** Adds to the number on the bell. Only someone who has the list of alerts open reads anything. */
export function countAlerts(added: number): AppThunk {
  return (dispatch) => {
    dispatch(api.util.invalidateTags([{ type: "alerts", id: alertRoutes.listAlerts.path }]))
    if (added === 0) return
    dispatch(
      patchCounts(["alerts"], (counts) => {
        counts.unreadAlerts = Math.max(0, Math.min(counts.unreadAlerts + added, MAX_UNREAD_ALERTS))
      }),
    )
  }
}

export function addAlert(alert: Alert, replacesUnread = false): AppThunk {
  return (dispatch) => {
    // The server merges the replies to one shift into one row, and only managers get those.
    if (REPLY_TYPES.includes(alert.type)) dispatch(rereadRequested({ topics: ["alerts"] }))
    else dispatch(countAlerts(alert.read || replacesUnread ? 0 : 1))
  }
}
