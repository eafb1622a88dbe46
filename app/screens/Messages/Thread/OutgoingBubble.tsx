import type { ReactElement } from "react"
import MapPin from "lucide-react-native/icons/map-pin"
import { XStack, YStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { IconLine } from "@/components/Common/IconLine"
import { isPhoto } from "@/services/chat/attachments"
import type { Outgoing } from "@/store/outboxSlice"

import { Bubble } from "./Bubble"
import { FileLine } from "./FileLine"

interface OutgoingBubbleProps {
  entry: Outgoing
  offline: boolean
  onRetry: () => void
  onDiscard: () => void
}

function noteFor({ status, file, minutes, problem }: Outgoing, percent: number): string {
  if (status === "failed") return `Not sent. ${problem ?? ""}`.trim()
  if (status === "unconfirmed")
    return "Not confirmed. It may have arrived. This is settled when the connection is back."
  if (status === "waiting") return "Waiting for the file above"
  if (status === "preparing" && file) return `Uploading ${percent}%`
  return status === "preparing" && minutes ? "Finding your position…" : "Sending…"
}

export function OutgoingBubble({
  entry,
  offline,
  onRetry,
  onDiscard,
}: OutgoingBubbleProps): ReactElement {
  const { text, file, minutes, status, progress = 0 } = entry
  const percent = Math.round(progress * 100)
  const actions = {
    failed: (
      <XStack flexWrap="wrap" gap="$xs">
        <Button compact kind="secondary" label="Retry" disabled={offline} onPress={onRetry} />
        <Button compact kind="link" label="Discard" onPress={onDiscard} />
      </XStack>
    ),
    preparing: file && (
      <>
        <YStack
          role="progressbar"
          aria-label={`Uploading ${file.name}`}
          aria-valuenow={percent}
          borderRadius="$full"
          overflow="hidden"
          backgroundColor="$page"
        >
          <YStack height={6} width={`${percent}%`} backgroundColor="$primary" />
        </YStack>
        <Button compact kind="link" label="Cancel upload" onPress={onDiscard} />
      </>
    ),
    waiting: <Button compact kind="link" label="Discard" onPress={onDiscard} />,
    sending: null,
    unconfirmed: (
      <Button compact kind="secondary" label="Retry" disabled={offline} onPress={onRetry} />
    ),
  }
  const share = minutes && <IconLine icon={MapPin}>{`Live location, ${minutes} minutes`}</IconLine>
  return (
    <Bubble
      own
      text={text}
      note={noteFor(entry, percent)}
      trouble={status === "failed" || status === "unconfirmed" ? status : undefined}
      wide={Boolean(file ?? minutes)}
      actions={actions[status]}
    >
      {file ? <FileLine {...file} thumbnail={isPhoto(file) ? file.uri : undefined} /> : share}
    </Bubble>
  )
}
