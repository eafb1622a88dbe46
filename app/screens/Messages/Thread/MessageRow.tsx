import { memo, type ReactElement } from "react"
import { View } from "react-native"
import FileX from "lucide-react-native/icons/file-x"

import { AppText } from "@/components/Common/AppText"
import { IconLine } from "@/components/Common/IconLine"
import { dayInWords } from "@/utils/dates"
import type { Message } from "@core/contract/chat"
import { dateIn, timeIn } from "@core/rules/time"

import { Bubble } from "./Bubble"
import { SharedFile, SharedPhoto } from "./SharedAttachment"
import { SharedLocation } from "./SharedLocation"

interface MessageRowProps {
  message: Message
  previous: Message | undefined
  own: boolean
  fromServer: boolean
  today: string
  zone: string
}

function contentOf({ message, own, fromServer, zone }: MessageRowProps): ReactElement | null {
  const { kind, attachment } = message
  if (kind === "text") return null
  if (kind === "location") {
    return <SharedLocation message={message} own={own} known={fromServer} zone={zone} />
  }
  if (!attachment) return <IconLine icon={FileX}>Attachment removed</IconLine>
  const Shared = attachment.kind === "image" ? SharedPhoto : SharedFile
  return <Shared attachment={attachment} />
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const { message, previous, own, today, zone } = props
  const date = dateIn(message.sentAt, zone)
  const startsDay = !previous || dateIn(previous.sentAt, zone) !== date
  const startsRun = startsDay || previous.senderId !== message.senderId
  return (
    <View>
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
      <Bubble
        own={own}
        sender={startsRun && !own ? message.senderName : undefined}
        text={message.text}
        note={timeIn(message.sentAt, zone)}
      >
        {contentOf(props)}
      </Bubble>
    </View>
  )
})
