import { useCallback, useEffect, useRef, useState } from "react"
import { CommonActions, StackActions } from "@react-navigation/native"

import { showToast } from "@/components/Common/Toasts"
import type { ScreenProps } from "@/screens/ScreenProps"
import type { OpenedAlert } from "@/services/gateways/push"
import { useMembership } from "@/services/hooks/useMembership"
import { markOpened, routeAlert } from "@/services/live/openAlert"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { selectSide } from "@/store/workspaceSlice"
import { type AlertLink, alertPath, readAlertLink } from "@core/rules/alertLinks"

const NO_LINK = {
  orgId: undefined,
  type: undefined,
  refId: undefined,
  bookingId: undefined,
  switched: undefined,
}

/** Opens the alert that the screen's address names, and gives the way to open any other. */
export function useAlertOpener({
  navigation,
  route,
}: ScreenProps<"Alerts">): (alert: OpenedAlert) => void {
  const dispatch = useAppDispatch()
  const { orgName } = useMembership()
  const side = useAppSelector(selectSide)

  const follow = useCallback(
    (link: AlertLink, hasSwitched = false): void => {
      const destination = dispatch(routeAlert(link))
      if (!destination) return
      const { screen, params } = destination
      // After a switch even home is put on top, so that Back returns to the list.
      navigation.dispatch(
        screen === "Home" && !hasSwitched
          ? CommonActions.navigate(screen, params, { pop: true })
          : StackActions.push(screen, params),
      )
    },
    [dispatch, navigation],
  )

  const followed = useRef<string>(undefined)
  const [arrival, setArrival] = useState<{ link: AlertLink; news?: string }>()
  useEffect(() => {
    const link = readAlertLink(route.params)
    if (!link) return
    const { switched } = route.params ?? {}
    navigation.setParams(NO_LINK)
    // The browser's Back can bring the address back with its link, which must not open again.
    if (followed.current === alertPath(link)) return
    followed.current = alertPath(link)
    if (!switched) dispatch(markOpened(link))
    const sideName = side === "manager" ? "the manager's tabs" : "My work"
    setArrival({
      link,
      news: switched && `Switched to ${switched === "side" ? sideName : orgName}`,
    })
  }, [dispatch, navigation, orgName, route.params, side])

  // A browser makes one history entry of steps that are taken together, and its Back would skip the list.
  useEffect(() => {
    if (!arrival) return undefined
    const nextStep = setTimeout(() => {
      setArrival(undefined)
      follow(arrival.link, Boolean(arrival.news))
      if (arrival.news) showToast(arrival.news, "info")
    })
    return () => clearTimeout(nextStep)
  }, [arrival, follow])

  return (alert) => {
    dispatch(markOpened(alert))
    follow(alert)
  }
}
