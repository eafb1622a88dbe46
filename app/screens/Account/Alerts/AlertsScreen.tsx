import type { ReactElement } from "react"
import Bell from "lucide-react-native/icons/bell"
import CheckCheck from "lucide-react-native/icons/check-check"

import { FailureNotice } from "@/components/Common/FailureNotice"
import { IconButton } from "@/components/Common/IconButton"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import type { ScreenProps } from "@/screens/ScreenProps"
import { useAlertPagesInfiniteQuery, useMarkAlertsReadMutation } from "@/services/api/alertsApi"
import { useHomeCounts } from "@/services/hooks/useHomeCounts"
import { useMe } from "@/services/hooks/useMe"
import { useMembership } from "@/services/hooks/useMembership"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import { dayInWords } from "@/utils/dates"
import type { Alert } from "@core/contract/alerts"
import { dateIn, timeIn } from "@core/rules/time"

import { AlertRow } from "./AlertRow"
import { PushPrompt } from "./PushPrompt"
import { useAlertOpener } from "./useAlertOpener"

export function AlertsScreen(props: ScreenProps<"Alerts">): ReactElement {
  const open = useAlertOpener(props)
  const { memberships } = useMe()
  const { orgId, timezone } = useMembership()
  const { today } = useOrgClock()
  const { unreadAlerts } = useHomeCounts()
  const alerts = useAlertPagesInfiniteQuery({ query: { group: "shift" } })
  const [markRead, marking] = useMarkAlertsReadMutation()
  const markAll = (): void => void markRead({ body: {} })

  function captionOf(alert: Alert): string {
    const day = dayInWords(dateIn(alert.createdAt, timezone), today)
    const when = `${day}, ${timeIn(alert.createdAt, timezone)}`
    if (alert.type === "newDevice") return when
    return memberships.length > 1 || alert.orgId !== orgId ? `${when} · ${alert.orgName}` : when
  }

  return (
    <Page
      scroll={false}
      action={
        <IconButton
          icon={CheckCheck}
          colour="onBar"
          label="Mark all read"
          disabled={unreadAlerts === 0 || marking.isLoading}
          onPress={markAll}
        />
      }
    >
      <PagedList
        query={alerts}
        gap={0}
        keyOf={(alert) => alert.id}
        header={
          marking.error ? <FailureNotice error={marking.error} onRetry={markAll} /> : <PushPrompt />
        }
        renderItem={(alert) => (
          <AlertRow alert={alert} caption={captionOf(alert)} onPress={() => open(alert)} />
        )}
        empty={{
          icon: Bell,
          title: "No alerts yet",
          hint: "News of offers, replies, hours and messages arrives here.",
        }}
      />
    </Page>
  )
}
