import type { ReactElement, ReactNode } from "react"
import { styled, XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { LinkedText } from "@/components/Common/LinkedText"

const BubbleFrame = styled(YStack, {
  maxWidth: "85%",
  gap: "$xs",
  flexShrink: 1,
  paddingVertical: "$sm",
  paddingHorizontal: "$md",
  borderRadius: "$lg",
  variants: {
    own: {
      true: { backgroundColor: "$payPanel", borderBottomRightRadius: 4 },
      false: { backgroundColor: "$sunken", borderBottomLeftRadius: 4 },
    },
    wide: { true: { width: 280, paddingTop: "$md" } },
    trouble: {
      failed: { backgroundColor: "$dangerGround" },
      unconfirmed: { backgroundColor: "$waitingRow" },
    },
  } as const,
})

interface BubbleProps {
  own: boolean
  /** Shown above the first of a run of messages from someone else. */
  sender?: string
  text?: string | null
  /** The time, or how the sending is going. */
  note: string
  trouble?: "failed" | "unconfirmed"
  /** Takes a fixed width, for an attachment or a location. */
  wide: boolean
  /** An attachment or a location, above the text. */
  children?: ReactNode
  actions?: ReactNode
  /** A button beside the bubble. */
  menu?: ReactNode
}

export function Bubble({
  own,
  sender,
  text,
  note,
  trouble,
  wide,
  children,
  actions,
  menu,
}: BubbleProps): ReactElement {
  return (
    <XStack flexDirection={own ? "row-reverse" : "row"} alignItems="flex-end" marginTop="$sm">
      <BubbleFrame testID="message" own={own} wide={wide} trouble={trouble}>
        {sender ? (
          <AppText bold tone="brand">
            {sender}
          </AppText>
        ) : null}
        {children}
        {text ? <LinkedText size="large">{text}</LinkedText> : null}
        <AppText
          size={trouble ? "medium" : "small"}
          tone={trouble ? "ink" : "quiet"}
          role={trouble ? "alert" : undefined}
          alignSelf={trouble ? "flex-start" : "flex-end"}
        >
          {note}
        </AppText>
        {actions}
      </BubbleFrame>
      {menu}
    </XStack>
  )
}
