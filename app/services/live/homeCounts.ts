import { QueryStatus } from "@reduxjs/toolkit/query"

import { homeApi } from "@/services/api/homeApi"
import type { AppThunk } from "@/store/types"
import type { Topic } from "@core/contract/socket"

import { rereadRequested, someTimeWithin } from "./rereads"

/** A frame follows its commit by less than this, so an older read cannot have counted it. */
const FRAME_DELAY_MS = 1500
const CHECK_WITHIN_MS = 5000

interface UnreadCounts {
  unreadAlerts: number
  unreadMessages: number
}

/**
 * Changes the counts of every home that is held, for news that the socket brought. A read that is
 * under way, or only just over, may or may not have counted it, so `topics` are then read again.
 */
export function patchCounts(
  topics: Topic[],
  recipe: (counts: UnreadCounts, orgId: string) => void,
): AppThunk {
  return (dispatch, getState) => {
    let isInDoubt = false
    for (const name of ["staffHome", "managerHome"] as const) {
      for (const args of homeApi.util.selectCachedArgsForQuery(getState(), name)) {
        const { status, fulfilledTimeStamp = 0 } = homeApi.endpoints[name].select(args)(getState())
        isInDoubt ||=
          status === QueryStatus.pending || Date.now() - fulfilledTimeStamp < FRAME_DELAY_MS
        dispatch(
          homeApi.util.updateQueryData(name, args, (home) => void recipe(home, args.params.id)),
        )
      }
    }
    if (isInDoubt) dispatch(rereadRequested({ topics, afterMs: someTimeWithin(CHECK_WITHIN_MS) }))
  }
}
