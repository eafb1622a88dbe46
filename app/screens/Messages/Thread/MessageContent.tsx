import type { ReactElement } from "react"
import Ban from "lucide-react-native/icons/ban"
import EyeOff from "lucide-react-native/icons/eye-off"
import FileX from "lucide-react-native/icons/file-x"

import { IconLine } from "@/components/Common/IconLine"
import type { Message } from "@core/contract/chat"
import { isNoteKind, MESSAGE_NOTES } from "@core/rules/chat"

import { SharedFile, SharedPhoto } from "./SharedAttachment"
import { SharedLocation } from "./SharedLocation"

interface MessageContentProps {
  message: Message
  own: boolean
  /** False for a copy that cannot say whether a live location is running. */
  fromServer: boolean
  zone: string
}

/** Whatever a message has besides its text. */
export function MessageContent({
  message,
  own,
  fromServer,
  zone,
}: MessageContentProps): ReactElement | null {
  const { kind, attachment } = message
  if (kind === "text") return null
  if (isNoteKind(kind))
    return <IconLine icon={kind === "hidden" ? EyeOff : Ban}>{MESSAGE_NOTES[kind]}</IconLine>
  if (kind === "location") {
    return <SharedLocation message={message} own={own} known={fromServer} zone={zone} />
  }
  if (!attachment) return <IconLine icon={FileX}>Attachment removed</IconLine>
  const Shared = attachment.kind === "image" ? SharedPhoto : SharedFile
  return <Shared attachment={attachment} />
}
