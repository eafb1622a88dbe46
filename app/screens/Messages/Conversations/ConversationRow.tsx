import type { ReactElement } from "react"
import BellOff from "lucide-react-native/icons/bell-off"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Icon } from "@/components/Common/Icon"
import { Initials } from "@/components/Common/Initials"
import { Pill } from "@/components/Common/Pill"
import { Tappable } from "@/components/Common/Tappable"
import { whenSent } from "@/components/Messages/wording"
import type { ConversationSummary } from "@core/contract/chat"
import { isolate } from "@core/rules/text"

const TROUBLES = {
  failed: { tone: "red", label: "Not sent" },
  unconfirmed: { tone: "yellow", label: "Not confirmed" },
} as const

interface ConversationRowProps {
  conversation: ConversationSummary
  userId: string
  today: string
  zone: string
  /** What has become of a message that was written here and has not gone. */
  trouble?: "failed" | "unconfirmed"
  onPress: () => void
}

export function ConversationRow({
  conversation: { title, unread, muted, lastMessage: last },
  userId,
  today,
  zone,
  trouble,
  onPress,
}: ConversationRowProps): ReactElement {
  const sender = last?.senderId === userId ? "You" : isolate(last?.senderName ?? "")
  const preview = last ? `${sender}: ${isolate(last.preview)}` : "No messages yet"
  const when = last && whenSent(last.sentAt, today, zone)
  const mark = trouble && TROUBLES[trouble]
  return (
    <Tappable
      label={[title, mark?.label, muted && "muted", unread > 0 && `${unread} unread`, preview, when]
        .filter(Boolean)
        .join(", ")}
      onPress={onPress}
      row
      paddingVertical="$md"
      borderBottomWidth={1}
      borderColor="$divider"
    >
      <Initials name={title} />
      <YStack flex={1} gap={2}>
        <XStack alignItems="baseline" gap="$sm">
          <AppText bold size="large" flex={1} numberOfLines={2}>
            {title}
          </AppText>
          <AppText size="small" tone="quiet" maxWidth="40%" textAlign="right">
            {when}
          </AppText>
        </XStack>
        <XStack gap="$sm">
          <AppText flex={1} numberOfLines={2} tone={unread > 0 ? "ink" : "quiet"}>
            {preview}
          </AppText>
          {muted && <Icon of={BellOff} size={18} colour="quiet" />}
          {unread > 0 && <Pill tone={muted ? "grey" : "yellow"} label={String(unread)} />}
        </XStack>
        {mark && <Pill {...mark} />}
      </YStack>
    </Tappable>
  )
}
