import { type ReactElement, useState } from "react"
import Flag from "lucide-react-native/icons/flag"
import { XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Card } from "@/components/Common/Card"
import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import {
  useReportPagesInfiniteQuery,
  useResolveMessageReportMutation,
} from "@/services/api/chatApi"
import { useMembership } from "@/services/hooks/useMembership"
import type { MessageReport } from "@core/contract/chat"
import { isNoteKind, previewOf } from "@core/rules/chat"
import { isolate } from "@core/rules/text"
import { dateIn, formatDay, timeIn } from "@core/rules/time"

import { Bubble } from "../Thread/Bubble"
import { MessageContent } from "../Thread/MessageContent"

interface Decision {
  report: MessageReport
  removeMessage: boolean
}

interface ReportCardProps {
  report: MessageReport
  zone: string
  onDecide: (decision: Decision) => void
}

function ReportCard({ report, zone, onDecide }: ReportCardProps): ReactElement {
  const { message } = report
  const isGone = isNoteKind(message.kind)
  return (
    <Card>
      <AppText bold>{`Reported by ${isolate(report.reporterName)}`}</AppText>
      <Bubble
        own={false}
        sender={message.senderName}
        text={message.text}
        note={`${formatDay(dateIn(message.sentAt, zone))}, ${timeIn(message.sentAt, zone)}`}
        wide={message.attachment !== null}
      >
        <MessageContent message={message} own={false} fromServer={false} zone={zone} />
      </Bubble>
      <XStack flexWrap="wrap" gap="$sm">
        {!isGone && (
          <Button
            compact
            kind="danger"
            label="Remove message"
            onPress={() => onDecide({ report, removeMessage: true })}
          />
        )}
        <Button
          compact
          kind="secondary"
          label="Close report"
          onPress={() => onDecide({ report, removeMessage: false })}
        />
      </XStack>
    </Card>
  )
}

export function ReportedMessagesScreen(): ReactElement {
  const { orgId, timezone } = useMembership()
  const reports = useReportPagesInfiniteQuery({ params: { id: orgId } })
  const [resolve, resolving] = useResolveMessageReportMutation()
  const [decision, setDecision] = useState<Decision>()

  function close(): void {
    setDecision(undefined)
    resolving.reset()
  }

  async function confirm({ report, removeMessage }: Decision): Promise<void> {
    if (
      (await resolve({ params: { id: orgId, reportId: report.id }, body: { removeMessage } })).data
    )
      close()
  }

  return (
    <Page scroll={false}>
      <PagedList
        query={reports}
        keyOf={({ id }) => id}
        renderItem={(report) => (
          <ReportCard report={report} zone={timezone} onDecide={setDecision} />
        )}
        empty={{
          icon: Flag,
          title: "No reported messages",
          hint: "Anything that was reported has been dealt with.",
        }}
      />
      {decision && (
        <ConfirmSheet
          open
          danger={decision.removeMessage}
          title={decision.removeMessage ? "Remove this message?" : "Close this report?"}
          message={
            decision.removeMessage
              ? "It goes for everyone, and cannot be brought back. They see that a manager removed it."
              : "The report goes for every manager, and the conversation stays as it is."
          }
          confirmLabel={decision.removeMessage ? "Remove" : "Close it"}
          busy={resolving.isLoading}
          error={resolving.error}
          onConfirm={() => void confirm(decision)}
          onClose={close}
        >
          <AppText tone="quiet">{`${isolate(decision.report.message.senderName)}: ${isolate(previewOf(decision.report.message))}`}</AppText>
        </ConfirmSheet>
      )}
    </Page>
  )
}
