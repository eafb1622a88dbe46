import type { ReactElement } from "react"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Info from "lucide-react-native/icons/info"
import { XStack } from "tamagui"

import { TOUCH_TARGET } from "@/tamagui.config"

import { AppText } from "./AppText"
import { Icon } from "./Icon"

interface RowOutcomeProps {
  text: string
  /** True when it is what the person asked for. */
  done?: boolean
}

/** Stands where a card's buttons were, at their height, and says what became of the card. */
export function RowOutcome({ text, done }: RowOutcomeProps): ReactElement {
  return (
    <XStack role="status" aria-live="polite" minHeight={TOUCH_TARGET} alignItems="center" gap="$sm">
      <Icon of={done ? CircleCheck : Info} colour={done ? "greenInk" : "bar"} />
      <AppText bold>{text}</AppText>
    </XStack>
  )
}
