import { type ReactElement, useEffect, useRef } from "react"
import { useNavigation } from "@react-navigation/native"
import Sun from "lucide-react-native/icons/sun"
import Users from "lucide-react-native/icons/users"

import { Button } from "@/components/Common/Button"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { Section } from "@/components/Common/Section"
import { GreetingHeader } from "@/screens/Account/Organisations/GreetingHeader"
import { RoleChangeNotice } from "@/screens/Account/Organisations/RoleChangeNotice"
import { useTodayPagesInfiniteQuery } from "@/services/api/homeApi"
import { useHandOff } from "@/services/hooks/useHandOff"
import { useMembership } from "@/services/hooks/useMembership"
import { useOrgClock } from "@/services/hooks/useOrgClock"

import { ManagerAgenda } from "./ManagerAgenda"
import { TodayShiftCard } from "./TodayShiftCard"

export function TodayScreen(): ReactElement {
  const navigation = useNavigation()
  const { call } = useHandOff()
  const { now, today } = useOrgClock()
  const shifts = useTodayPagesInfiniteQuery({ params: { id: useMembership().orgId } })

  // Midnight changes the list without anyone having changed a shift.
  const { refetch } = shifts
  const listedDay = useRef(today)
  useEffect(() => {
    if (listedDay.current !== today) void refetch()
    listedDay.current = today
  }, [today, refetch])

  return (
    <Page scroll={false} header={<GreetingHeader />}>
      <PagedList
        firstRows={3}
        query={shifts}
        keyOf={(shift) => shift.shiftId}
        header={
          <>
            <RoleChangeNotice />
            <ManagerAgenda />
            <Section
              title="Today's shifts"
              action={
                <Button
                  compact
                  kind="link"
                  icon={Users}
                  label="Team"
                  onPress={() => navigation.navigate("Team")}
                />
              }
            />
          </>
        }
        renderItem={(shift) => (
          <TodayShiftCard
            shift={shift}
            now={now}
            today={today}
            onCall={call}
            onPress={() => navigation.navigate("Tracker", { shiftId: shift.shiftId })}
          />
        )}
        empty={{
          icon: Sun,
          title: "No shifts today",
          hint: "On its day, each shift shows here with who is booked and who has checked in.",
          action: { label: "New shift", onPress: () => navigation.navigate("ShiftForm") },
        }}
      />
    </Page>
  )
}
