import type { ReactElement } from "react"

import { dropOutgoing, retryOutgoing } from "@/services/chat/outbox"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useAppDispatch } from "@/store/hooks"
import type { Outgoing } from "@/store/outboxSlice"

import { OutgoingBubble } from "./OutgoingBubble"

interface OutgoingMessagesProps {
  entries: Outgoing[]
}

export function OutgoingMessages({ entries }: OutgoingMessagesProps): ReactElement[] {
  const dispatch = useAppDispatch()
  const offline = useIsOffline()
  return entries.map((entry) => (
    <OutgoingBubble
      key={entry.clientId}
      entry={entry}
      offline={offline}
      onRetry={() => void dispatch(retryOutgoing(entry))}
      onDiscard={() => dispatch(dropOutgoing(entry))}
    />
  ))
}
