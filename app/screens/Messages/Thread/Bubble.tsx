import type { ReactElement, ReactNode } from "react"
import { Platform, StyleSheet, View } from "react-native"

import { AppText } from "@/components/Common/AppText"
import { COLOURS, RADIUS, SPACE } from "@/tamagui.config"

/** Arabic or Hebrew runs from the right. A phone sees to that by itself. */
const OWN_DIRECTION = Platform.OS === "web" ? ({ dir: "auto" } as const) : {}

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
    <View
      testID="message"
      style={[
        styles.bubble,
        own ? styles.own : styles.theirs,
        Boolean(children) && styles.wide,
        failed && styles.failed,
      ]}
    >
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
    </View>
  )
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "85%",
    gap: SPACE.xs,
    marginTop: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.lg,
  },
  own: { alignSelf: "flex-end", backgroundColor: COLOURS.payPanel, borderBottomRightRadius: 4 },
  theirs: { alignSelf: "flex-start", backgroundColor: COLOURS.sunken, borderBottomLeftRadius: 4 },
  wide: { width: 280, paddingTop: SPACE.md },
  failed: { backgroundColor: COLOURS.dangerGround },
})
