import type { ReactElement } from "react"
import type { LucideIcon } from "lucide-react-native"
import { View } from "tamagui"

import { type Colour, COLOURS } from "@/tamagui.config"

/** One icon, imported by its own path: `lucide-react-native/icons/bell`. */
export type IconShape = LucideIcon

interface IconProps {
  of: IconShape
  size?: number
  colour?: Colour
}

/** Icons decorate. The words for a screen reader belong on the control or row around them. */
export function Icon({ of: Shape, size = 20, colour = "primary" }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Shape size={size} color={COLOURS[colour]} />
    </View>
  )
}
