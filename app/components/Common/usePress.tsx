import { useId, useState } from "react"
import { Pressable } from "react-native"
import type { ViewProps } from "tamagui"

import type { PressOptions } from "./pressOptions"
import { isStrayTap } from "./strayTap"

/**
 * Props that make a Tamagui frame a control. It is drawn as a Pressable, since Tamagui's own press
 * handling does not answer a screen reader's or a keyboard's activation on Android.
 */
export function usePress({ label, role = "button", disabled, onPress }: PressOptions): ViewProps {
  const id = useId()
  const [pressed, setPressed] = useState(false)
  return {
    role,
    "aria-label": label,
    forceStyle: pressed && !disabled ? "press" : undefined,
    render: (
      <Pressable
        disabled={disabled}
        onPressIn={() => setPressed(true)}
        onPressOut={() => setPressed(false)}
        // Controls with one label count as one, so that Back can be tapped twice in a row.
        onPress={(event) => isStrayTap(label ?? id, event) || onPress?.()}
      />
    ),
  }
}
