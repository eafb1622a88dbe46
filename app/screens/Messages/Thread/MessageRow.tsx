import { memo, type ReactElement } from "react"
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { IconButton } from "@/components/Common/IconButton"
import { dayInWords } from "@/utils/dates"
import type { Message } from "@core/contract/chat"
import { isolate } from "@core/rules/text"
import { dateIn, timeIn } from "@core/rules/time"

import { Bubble } from "./Bubble"
import { MessageContent } from "./MessageContent"

interface MessageRowProps {
  message: Message
  previous: Message | undefined
  own: boolean
  fromServer: boolean
  /** Has the "New messages" marker above it. */
  startsUnread: boolean
  today: string
  zone: string
  onMenu: (message: Message) => void
}

function UnreadMarker(): ReactElement {
  const rule = <YStack flex={1} height={1} backgroundColor="$primary" />
  return (
    <XStack alignItems="center" gap="$sm" marginTop="$md">
      {rule}
      <AppText bold size="small" tone="brand">
        New messages
      </AppText>
      {rule}
    </XStack>
  )
}

export const MessageRow = memo(function MessageRow({
  message,
  previous,
  own,
  fromServer,
  startsUnread,
  today,
  zone,
  onMenu,
}: MessageRowProps): ReactElement {
  const { kind, senderId, senderName, sentAt } = message
  const date = dateIn(sentAt, zone)
  const time = timeIn(sentAt, zone)
  const startsDay = !previous || dateIn(previous.sentAt, zone) !== date
  const startsRun =
    startsDay || startsUnread || previous.senderId !== senderId || previous.kind === "takeover"
  const sender = own ? "You" : isolate(senderName)
  const isErased = kind === "deleted" || kind === "removed"
  const menuLabel = `Options for ${own ? "your message" : `the message from ${sender}`} at ${time}`
  return (
    <YStack>
      {startsDay && (
        <AppText
          bold
          size="small"
          tone="quiet"
          textAlign="center"
          textTransform="uppercase"
          marginTop="$lg"
        >
          {dayInWords(date, today)}
        </AppText>
      )}
      {startsUnread && <UnreadMarker />}
      {kind === "takeover" ? (
        <AppText tone="quiet" textAlign="center" marginVertical="$md">
          {`${sender} took over this conversation as its manager, and can read its earlier messages.`}
        </AppText>
      ) : (
        <Bubble
          own={own}
          sender={startsRun && !own ? senderName : undefined}
          text={message.text}
          note={time}
          wide={kind === "attachment" || kind === "location"}
          menu={
            !isErased && (
              <IconButton
                icon={EllipsisVertical}
                colour="fieldBorder"
                label={menuLabel}
                onPress={() => onMenu(message)}
              />
            )
          }
        >
          <MessageContent message={message} own={own} fromServer={fromServer} zone={zone} />
        </Bubble>
      )}
    </YStack>
  )
})
