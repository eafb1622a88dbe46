import { type ReactElement, useEffect, useRef, useState } from "react"
import { useNavigation } from "@react-navigation/native"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import Sun from "lucide-react-native/icons/sun"
import { YStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { Heading } from "@/components/Common/Heading"
import { Notice } from "@/components/Common/Notice"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { refreshError } from "@/components/Common/queryState"
import { StateMessage } from "@/components/Common/StateMessage"
import { PushPrompt } from "@/screens/Account/Alerts/PushPrompt"
import { Greeting } from "@/screens/Account/Organisations/Greeting"
import { GreetingHeader } from "@/screens/Account/Organisations/GreetingHeader"
import { RoleChangeNotice } from "@/screens/Account/Organisations/RoleChangeNotice"
import { useManagerHomeQuery, useTodayPagesInfiniteQuery } from "@/services/api/homeApi"
import { useHandOff } from "@/services/hooks/useHandOff"
import { useMembership } from "@/services/hooks/useMembership"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import { dayName } from "@/utils/dates"
import { rowsOf, withRows } from "@/utils/pages"
import { toggled } from "@/utils/toggled"
import { hasEnded } from "@core/rules/shifts"
import { counted } from "@core/rules/text"
import { addDays } from "@core/rules/time"

import { CannotAttendList } from "./CannotAttendList"
import { ManagerAgenda } from "./ManagerAgenda"
import { type Fold, type TodayRow, todayRows } from "./todayRows"
import { TodayShiftCard } from "./TodayShiftCard"

export function TodayScreen(): ReactElement {
  const navigation = useNavigation()
  const { call } = useHandOff()
  const { now, today } = useOrgClock()
  const params = { id: useMembership().orgId }
  const shiftsQuery = useTodayPagesInfiniteQuery({ params })
  const homeQuery = useManagerHomeQuery({ params })
  const [unfolded, setUnfolded] = useState<Fold[]>([])
  const home = homeQuery.currentData

  // The list is in order of start, so on a very full day what is running may be on a later page.
  const { hasNextPage, isFetching, isError, fetchNextPage, refetch } = shiftsQuery
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage()
  }, [hasNextPage, isFetching, isError, fetchNextPage])

  // Midnight changes the day without anyone having changed a shift.
  const refetchHome = homeQuery.refetch
  const listedDay = useRef(today)
  useEffect(() => {
    if (listedDay.current !== today) void Promise.all([refetch(), refetchHome()])
    listedDay.current = today
  }, [today, refetch, refetchHome])

  function nextStartHint(): string {
    if (!home?.nextStart)
      return "On its day, each shift shows here with who is booked and who has checked in."
    const { date, start } = home.nextStart
    const day = date === addDays(today, 1) ? "tomorrow" : `on ${dayName(date, today)}`
    return `The next one starts ${day} at ${start}.`
  }

  function draw(row: TodayRow): ReactElement {
    switch (row.kind) {
      case "shift":
        return (
          <YStack gap="$md">
            {row.heading && <Heading>{row.heading}</Heading>}
            <TodayShiftCard
              shift={row.shift}
              now={now}
              today={today}
              onCall={call}
              onPress={() => navigation.navigate("Tracker", { shiftId: row.shift.shiftId })}
            />
          </YStack>
        )
      case "fold": {
        const open = unfolded.includes(row.fold)
        const what =
          row.fold === "ended" ? counted(row.count, "ended shift") : `${row.count} more today`
        return (
          <Button
            kind="link"
            icon={open ? ChevronUp : ChevronDown}
            label={`${open ? "Hide" : "Show"} ${what}`}
            onPress={() => setUnfolded(toggled(unfolded, row.fold))}
          />
        )
      }
      case "agenda":
        return <YStack gap="$lg">{home && <ManagerAgenda home={home} />}</YStack>
      case "nothingLeft":
        return (
          <StateMessage
            icon={Sun}
            title={row.anyEnded ? "No more shifts today" : "No shifts today"}
            hint={nextStartHint()}
            action={{ label: "New shift", onPress: () => navigation.navigate("ShiftForm") }}
          />
        )
    }
  }

  return (
    <Page scroll={false} header={<GreetingHeader />}>
      <PagedList
        firstRows={4}
        query={withRows(shiftsQuery, todayRows(rowsOf(shiftsQuery.currentData), now, unfolded))}
        keyOf={(row) => row.key}
        renderItem={draw}
        banner={<Greeting />}
        header={
          <>
            <RoleChangeNotice />
            {!home && Boolean(refreshError(homeQuery)) && (
              <Notice
                tone="warning"
                message="The things that need you did not load."
                action={{ label: "Load them again", onPress: () => void refetchHome() }}
              />
            )}
            <CannotAttendList
              absences={home?.cannotAttend.filter((one) => !hasEnded(one, now)) ?? []}
            />
          </>
        }
        footer={<PushPrompt />}
        empty={{ title: "No shifts today" }}
      />
    </Page>
  )
}
