import { TextInput } from "react-native"
import { styled } from "tamagui"

import { COLOURS, FONTS, textLength, TOUCH_TARGET } from "@/tamagui.config"

/** The bare box. Tamagui's own Input takes a browser's props, and not a phone keyboard's. */
export const Input = styled(
  TextInput,
  {
    minHeight: "$touch",
    paddingHorizontal: "$md",
    paddingVertical: "$sm",
    borderWidth: 1,
    borderRadius: "$sm",
    borderColor: "$fieldBorder",
    backgroundColor: "$page",
    color: "$ink",
    fontFamily: FONTS.body as never,
    fontSize: textLength(16),
    placeholderTextColor: COLOURS.quiet,
    variants: {
      tall: { true: { minHeight: 2 * TOUCH_TARGET, verticalAlign: "top" } },
      round: { true: { borderRadius: "$xxl" } },
      locked: { true: { backgroundColor: "$sunken" } },
      invalid: { true: { borderColor: "$danger", borderWidth: 2 } },
      iconBefore: { true: { paddingLeft: TOUCH_TARGET } },
      iconAfter: { true: { paddingRight: TOUCH_TARGET } },
    } as const,
  },
  { isInput: true, isReactNative: true },
)
