import { type ReactElement, useState } from "react"
import CalendarPlus from "lucide-react-native/icons/calendar-plus"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Page } from "@/components/Common/Page"
import { QueryView } from "@/components/Common/QueryView"
import { RowGroup } from "@/components/Common/RowGroup"
import { Section } from "@/components/Common/Section"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import {
  availabilityApi,
  useEditAvailabilityMutation,
  useReadAvailabilityQuery,
} from "@/services/api/availabilityApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMembership } from "@/services/hooks/useMembership"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import { useRowActions } from "@/services/hooks/useRowActions"
import { useAppDispatch } from "@/store/hooks"
import { dayName, WEEK_FROM_MONDAY } from "@/utils/dates"
import type { AvailabilityChanges } from "@core/contract/availability"
import { WEEKDAY_NAMES } from "@core/rules/time"

import { ExceptionRow } from "./ExceptionRow"
import { ExceptionSheet } from "./ExceptionSheet"
import { WeekdayRow } from "./WeekdayRow"

/** Each tap is saved by itself, so there is no Save to forget. */
export function AvailabilityScreen(): ReactElement {
  const dispatch = useAppDispatch()
  const { orgId, orgName } = useMembership()
  const { today } = useOrgClock()
  const offline = useIsOffline()
  const params = { id: orgId }
  const query = useReadAvailabilityQuery({ params })
  const [edit] = useEditAvailabilityMutation()
  const { busy: saving, refusal, dismiss, run } = useRowActions<boolean | null>()
  const [savedHere, setSavedHere] = useState<typeof saving>({})
  const [adding, setAdding] = useState(false)

  function save(day: string, value: boolean | null, body: Partial<AvailabilityChanges>): void {
    run({
      id: day,
      kind: value,
      about: `${day} was not saved`,
      send: async () => {
        const saved = await edit({ params, body }).unwrap()
        setSavedHere((days) => ({ ...days, [day]: value }))
        dispatch(availabilityApi.util.updateQueryData("readAvailability", { params }, () => saved))
      },
    })
  }

  /** A read that is under way may have begun before the last tap, so it is not believed yet. */
  function shownFor(day: string, read: boolean | null): boolean | null {
    const newer = [saving[day], query.isFetching ? savedHere[day] : undefined]
    const value = newer.find((choice) => choice !== undefined)
    return value === undefined ? read : value
  }

  const offlineNote = offline && <OfflineNote to="change your availability" />
  return (
    <Page
      onRefresh={query.refetch}
      footer={refusal ? <FailureNotice {...refusal} onDismiss={dismiss} /> : offlineNote}
    >
      <QueryView query={query}>
        {({ weekly, exceptions }) => (
          <>
            <Section title="Usual week">
              <AppText tone="quiet">
                Managers at {orgName} see this when they offer a shift. You can still accept any
                offer.
              </AppText>
              <YStack gap="$sm">
                {WEEK_FROM_MONDAY.map((weekday) => {
                  const day = WEEKDAY_NAMES[weekday]
                  const saved = weekly.find((entry) => entry.weekday === weekday)?.available ?? null
                  return (
                    <WeekdayRow
                      key={day}
                      day={day}
                      value={shownFor(day, saved)}
                      disabled={offline || saving[day] !== undefined}
                      onChange={(available) =>
                        save(day, available, { weekly: [{ weekday, available }] })
                      }
                    />
                  )
                })}
              </YStack>
            </Section>
            <YStack paddingTop="$sm">
              <Section title="Date exceptions">
                <AppText tone="quiet">These win over your usual week, wherever you work.</AppText>
                {exceptions.length > 0 && (
                  <RowGroup>
                    {exceptions.map(({ date, available }) => {
                      const day = dayName(date, today)
                      return (
                        <ExceptionRow
                          key={date}
                          day={day}
                          available={available}
                          disabled={offline || saving[day] !== undefined}
                          onRemove={() =>
                            save(day, null, { exceptions: [{ date, available: null }] })
                          }
                        />
                      )
                    })}
                  </RowGroup>
                )}
                <Button
                  kind="secondary"
                  icon={CalendarPlus}
                  label="Add dates"
                  disabled={offline}
                  onPress={() => setAdding(true)}
                />
              </Section>
            </YStack>
          </>
        )}
      </QueryView>
      <ExceptionSheet open={adding} today={today} onClose={() => setAdding(false)} />
    </Page>
  )
}
