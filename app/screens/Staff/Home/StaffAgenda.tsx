import { type ReactElement, useEffect } from "react"
import { useNavigation } from "@react-navigation/native"

import { Heading } from "@/components/Common/Heading"
import { Notice } from "@/components/Common/Notice"
import { refreshError } from "@/components/Common/queryState"
import { RoleChangeNotice } from "@/screens/Account/Organisations/RoleChangeNotice"
import { useStaffHomeQuery } from "@/services/api/homeApi"
import { useMembership } from "@/services/hooks/useMembership"
import { useMinute } from "@/services/hooks/useMinute"

import { HoursDue } from "./HoursDue"
import { NextShiftCard } from "./NextShiftCard"

/** What needs doing and what comes next, above the offers. */
export function StaffAgenda(): ReactElement {
  const navigation = useNavigation()
  const now = useMinute()
  const query = useStaffHomeQuery({ params: { id: useMembership().orgId } })
  const { currentData: home, refetch } = query
  const next = home?.nextShift
  const nextHasEnded = Boolean(next && Date.parse(next.endsAt) <= now)

  // A shift that ends under an open screen turns into hours to send.
  useEffect(() => {
    if (nextHasEnded) void refetch()
  }, [nextHasEnded, now, refetch])

  return (
    <>
      <RoleChangeNotice />
      {!home && Boolean(refreshError(query)) && (
        <Notice
          tone="warning"
          message="Your next shift and hours due did not load."
          action={{ label: "Load them again", onPress: () => void refetch() }}
        />
      )}
      {home && <HoursDue home={home} />}
      {next && !nextHasEnded && (
        <NextShiftCard
          shift={next}
          now={now}
          onPress={() => navigation.navigate("ShiftDetail", { shiftId: next.shiftId })}
        />
      )}
      <Heading>Offers</Heading>
    </>
  )
}
