import { skipToken } from "@reduxjs/toolkit/query"

import { useManagerHomeQuery, useStaffHomeQuery } from "@/services/api/homeApi"
import { useAppSelector } from "@/store/hooks"
import { selectSide } from "@/store/workspaceSlice"

import { useMembership } from "./useMembership"

export interface HomeCounts {
  offersToAnswer: number
  hoursToSend: number
  openPlaces: number
  sheetsToReview: number
  unreadMessages: number
  unreadAlerts: number
}

const NONE: HomeCounts = {
  offersToAnswer: 0,
  hoursToSend: 0,
  openPlaces: 0,
  sheetsToReview: 0,
  unreadMessages: 0,
  unreadAlerts: 0,
}

/** The live counts for the tabs that are showing, and for the bell. */
export function useHomeCounts(): HomeCounts {
  const args = { params: { id: useMembership().orgId } }
  const managing = useAppSelector(selectSide) === "manager"
  const staff = useStaffHomeQuery(managing ? skipToken : args)
  const manager = useManagerHomeQuery(managing ? args : skipToken)
  return { ...NONE, ...staff.currentData, ...manager.currentData }
}
