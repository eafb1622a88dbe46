import type { ReactElement } from "react"
import { View } from "react-native"
import Svg, { Path, Rect } from "react-native-svg"

import { COLOURS } from "@/tamagui.config"
import mark from "@assets/mark.json"

interface LogoProps {
  size?: number
}

/** A clock face whose hands make a tick. The app's icons are drawn from the same paths. */
export function Logo({ size = 72 }: LogoProps): ReactElement {
  return (
    <View accessible role="img" aria-label="Shift Timesheet">
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={COLOURS.bar} />
        {mark.map(({ path, colour }) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={colour}
            strokeWidth={7}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  )
}
