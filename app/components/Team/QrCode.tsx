import { type ReactElement, useMemo } from "react"
import qrcode from "qrcode-generator"
import Svg, { Path, Rect } from "react-native-svg"
import { View } from "tamagui"

/** Scanners need this many empty modules round the code. */
const QUIET_ZONE = 4

interface QrCodeProps {
  text: string
  label: string
  size: number
}

export function QrCode({ text, label, size }: QrCodeProps): ReactElement {
  const { side, path } = useMemo(() => {
    const code = qrcode(0, "M")
    code.addData(text)
    code.make()
    const places = Array.from({ length: code.getModuleCount() }, (_, at) => at)
    const squares = places.flatMap((row) =>
      places
        .filter((column) => code.isDark(row, column))
        .map((column) => `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`),
    )
    return { side: places.length + 2 * QUIET_ZONE, path: squares.join("") }
  }, [text])
  return (
    <View accessible role="img" aria-label={label} borderRadius="$md" overflow="hidden">
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  )
}
