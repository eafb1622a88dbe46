import { type ReactElement, useId } from "react"
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native"

import { TOUCH_TARGET } from "@/tamagui.config"

import { isStrayTap } from "./strayTap"

interface TappableProps extends Omit<PressableProps, "style" | "onPress"> {
  /** Needed only where the text inside does not say what it does. */
  label?: string
  onPress?: () => void
  style?: StyleProp<ViewStyle>
  pressedStyle?: StyleProp<ViewStyle>
}

const TARGET: ViewStyle = { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET }
const DIMMED: ViewStyle = { opacity: 0.6 }

/** react-native-web answers the space bar on buttons only, not on checkboxes, radios or tabs. */
function spaceBarHandler(press: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== " ") return
      event.preventDefault()
      press()
    },
  }
}

export function Tappable({
  label,
  onPress,
  role = "button",
  style,
  pressedStyle = DIMMED,
  ...props
}: TappableProps): ReactElement {
  const id = useId()
  const press = (): void => onPress?.()
  const needsSpaceBar = Platform.OS === "web" && role !== "button" && !props.disabled
  return (
    <Pressable
      role={role}
      aria-label={label}
      // Controls with one label count as one, so that Back can be tapped twice in a row.
      onPress={(event) => isStrayTap(label ?? id, event) || press()}
      style={({ pressed }) => [TARGET, style, pressed && pressedStyle]}
      {...(needsSpaceBar ? spaceBarHandler(press) : undefined)}
      {...props}
    />
  )
}
