import type { ReactElement, ReactNode } from "react"
import { Platform } from "react-native"
import { styled, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"

/** Arabic or Hebrew runs from the right. A phone sees to that by itself. */
const OWN_DIRECTION = Platform.OS === "web" ? ({ dir: "auto" } as const) : {}

const BubbleFrame = styled(YStack, {
  maxWidth: "85%",
  gap: "$xs",
  marginTop: "$sm",
  paddingVertical: "$sm",
  paddingHorizontal: "$md",
  borderRadius: "$lg",
  variants: {
    own: {
      true: { alignSelf: "flex-end", backgroundColor: "$payPanel", borderBottomRightRadius: 4 },
      false: { alignSelf: "flex-start", backgroundColor: "$sunken", borderBottomLeftRadius: 4 },
    },
    wide: { true: { width: 280, paddingTop: "$md" } },
    failed: { true: { backgroundColor: "$dangerGround" } },
  } as const,
})

interface BubbleProps {
  own: boolean
  /** Shown above the first of a run of messages from someone else. */
  sender?: string
  text?: string | null
  /** The time, or how the sending is going. */
  note: string
  failed?: boolean
  /** An attachment or a location, above the text. */
  children?: ReactNode
  actions?: ReactNode
}

export function Bubble({
  own,
  sender,
  text,
  note,
  failed = false,
  children,
  actions,
}: BubbleProps): ReactElement {
  return (
    <BubbleFrame testID="message" own={own} wide={Boolean(children)} failed={failed}>
      {sender ? (
        <AppText bold tone="brand">
          {sender}
        </AppText>
      ) : null}
      {children}
      {text ? (
        <AppText size="large" userSelect="text" {...OWN_DIRECTION}>
          {text}
        </AppText>
      ) : null}
      <AppText
        size={failed ? "medium" : "small"}
        tone={failed ? "ink" : "quiet"}
        role={failed ? "alert" : undefined}
        alignSelf={failed ? "flex-start" : "flex-end"}
      >
        {note}
      </AppText>
      {actions}
    </BubbleFrame>
  )
}
