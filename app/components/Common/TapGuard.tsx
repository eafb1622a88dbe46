import { type ReactElement, type ReactNode, useEffect, useState } from "react"
import { YStack, type YStackProps } from "tamagui"

/** Longer than it takes a person to notice a change and stop a tap that they have begun. */
export const SETTLE_MS = 500

/** True for a moment each time that `value` changes. */
export function useJustChanged(value: unknown): boolean {
  const [seen, setSeen] = useState({ value, recent: false })
  if (seen.value !== value) setSeen({ value, recent: true })
  useEffect(() => {
    if (!seen.recent) return undefined
    const timer = setTimeout(() => setSeen({ ...seen, recent: false }), SETTLE_MS)
    return () => clearTimeout(timer)
  }, [seen])
  return seen.recent
}

interface TapGuardProps extends Pick<YStackProps, "gap" | "paddingBottom" | "onLayout"> {
  /** Whenever this changes, what is inside is not what the person was aiming at. */
  content?: string | number
  /** For a parent that knows that it has just moved what is inside. */
  justMoved?: boolean
  children: ReactNode
}

/** Takes no tap for a moment after what it holds has moved or changed. Keyboards are not held up. */
export function TapGuard({ content, justMoved, ...stack }: TapGuardProps): ReactElement {
  const justChanged = useJustChanged(content)
  return <YStack pointerEvents={justMoved || justChanged ? "none" : undefined} {...stack} />
}
