import { Platform } from "react-native"

import { CONTENT_WIDTH, SPACE } from "@/tamagui.config"

/** The padded, centred column that a page's content sits in. */
export const COLUMN = {
  width: "100%",
  maxWidth: CONTENT_WIDTH,
  alignSelf: "center",
  padding: SPACE.lg,
} as const

/** Lets a keyboard scroll a region that holds no control of its own. */
export const KEYBOARD_SCROLLABLE = Platform.OS === "web" ? ({ tabIndex: 0 } as const) : {}
