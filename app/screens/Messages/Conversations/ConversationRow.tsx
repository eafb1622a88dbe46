import type { ReactElement } from "react"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Initials } from "@/components/Common/Initials"
import { Pill } from "@/components/Common/Pill"
import { Tappable } from "@/components/Common/Tappable"
import { whenSent } from "@/components/Messages/wording"
import type { ConversationSummary } from "@core/contract/chat"

interface ConversationRowProps {
  conversation: ConversationSummary
  userId: string
  today: string
  zone: string
  onPress: () => void
}

export function ConversationRow({
  conversation: { title, unread, lastMessage: last },
  userId,
  today,
  zone,
  onPress,
}: ConversationRowProps): ReactElement {
  const sender = last?.senderId === userId ? "You" : last?.senderName
  const preview = last ? `${sender}: ${last.preview}` : "No messages yet"
  const when = last && whenSent(last.sentAt, today, zone)
  return (
    <Tappable
      label={[title, unread > 0 && `${unread} unread`, preview, when].filter(Boolean).join(", ")}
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
          {unread > 0 && <Pill tone="yellow" label={unread > 99 ? "99+" : String(unread)} />}
        </XStack>
      </YStack>
    </Tappable>
  )
}
