import { useEffect, useMemo, useState, useSyncExternalStore } from "react"
import { useIsFocused } from "@react-navigation/native"

import { useGateways } from "@/services/hooks/useGateways"
import { lastSeqOf, type Thread } from "@/store/threadsSlice"
import { OPEN_FOR_MS } from "@core/rules/chat"

import { advance, openAt, openAtEnd, type ReadPosition } from "./readPosition"

/** While the thread is on screen, tells the server so, and how far it has been read. */
function useReadReports(conversationId: string, seq: number, watching: boolean): void {
  const { socket } = useGateways()

  useEffect(() => {
    if (!watching) return undefined
    const report = (): void => {
      socket.send({ type: "conversation.read", conversationId, seq, open: true })
    }
    report()
    const timer = setInterval(report, OPEN_FOR_MS / 2)
    const stop = socket.subscribe(({ type }) => type === "ready" && report())
    return () => {
      clearInterval(timer)
      stop()
    }
  }, [socket, conversationId, seq, watching])

  useEffect(() => {
    if (!watching) return undefined
    return () =>
      void socket.send({ type: "conversation.read", conversationId, seq: 0, open: false })
  }, [socket, conversationId, watching])
}

interface Reading {
  /** Undefined until the server has said what is unread. */
  position: ReadPosition | undefined
  /** How many messages from others lie below what has been seen. */
  unseen: number
  atBottom: boolean
  setAtBottom(atBottom: boolean): void
  setOnScreen(seqs: number[]): void
  goToFirstUnseen(): void
  goToEnd(): void
  /** For a reader who starts to scroll before the list has reached the first unread message. */
  stayHere(): void
}

/** A message counts as read once it, or a later one, has been on the screen. */
export function useReadPosition(
  conversationId: string,
  thread: Thread,
  userId: string | null,
): Reading {
  const { messages, firstUnreadSeq } = thread
  const { lifecycle } = useGateways()
  const isActive = useSyncExternalStore(lifecycle.onChange, lifecycle.isActive)
  const watching = useIsFocused() && isActive
  const [position, setPosition] = useState<ReadPosition>()
  const [onScreen, setOnScreen] = useState<number[]>([])
  const [atBottom, setAtBottom] = useState(true)
  const news = useMemo(
    () =>
      (messages ?? [])
        .filter(({ senderId, kind }) => senderId !== userId && kind !== "hidden")
        .map(({ seq }) => seq),
    [messages, userId],
  )

  function moveTo(next: ReadPosition): void {
    setPosition(next)
    if (next.jumps === (position?.jumps ?? 0)) return
    setOnScreen([])
    setAtBottom(true)
  }

  if (position) {
    const next = advance(position, { news, onScreen: watching ? onScreen : [], atBottom })
    if (next !== position) moveTo(next)
  } else if (firstUnreadSeq !== undefined) {
    const first = firstUnreadSeq !== null && news.find((seq) => seq >= firstUnreadSeq)
    moveTo(first ? openAt(first, news, 1) : openAtEnd(lastSeqOf(thread), 0))
  }

  useReadReports(conversationId, position?.goingTo === null ? position.seenUpTo : 0, watching)

  const unseen = position ? news.filter((seq) => seq > position.seenUpTo) : []
  return {
    position,
    unseen: unseen.length,
    atBottom,
    setAtBottom,
    setOnScreen,
    goToFirstUnseen: () =>
      position && unseen[0] && moveTo(openAt(unseen[0], news, position.jumps + 1)),
    stayHere: () => position?.goingTo && moveTo({ ...position, goingTo: null }),
    goToEnd: () =>
      position &&
      moveTo({ ...position, goingTo: null, drawnUpTo: Infinity, seenUpTo: lastSeqOf(thread) }),
  }
}
