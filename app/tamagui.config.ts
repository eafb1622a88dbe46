import { Platform } from "react-native"
import { createFont, createTamagui, createTokens } from "tamagui"

export const COLOURS = {
  bar: "#26567B",
  barPressed: "#17344A",
  onBar: "#FFFFFF",
  onBarActive: "#9DD4EF",
  primary: "#3373A4",
  link: "#376E89",
  payPanel: "#DEF1FA",
  attention: "#D9E9F5",
  ink: "#1E1F1F",
  quiet: "#676868",
  fieldBorder: "#7F8080",
  page: "#FFFFFF",
  card: "#FBFBFB",
  sunken: "#F0F0F0",
  chip: "#E0E1E1",
  divider: "#E0E1E1",
  scrim: "rgba(13, 29, 41, 0.55)",
  danger: "#8D5757",
  dangerGround: "#FBE9E9",
  morning: "#F1D5A1",
  afternoon: "#F3BDBD",
  night: "#8CBCE1",
  openRow: "#D3F2D3",
  waitingRow: "#FAF1E0",
  greenGround: "#92DE92",
  greenInk: "#3A593A",
  yellowGround: "#EDC781",
  yellowInk: "#5D4A27",
  redGround: "#EB9191",
  redInk: "#2F1D1D",
  blueGround: "#8CBCE1",
  blueInk: "#24495B",
  greyGround: "#E0E1E1",
  greyInk: "#1E1F1F",
} as const

export type Colour = keyof typeof COLOURS

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const
export const RADIUS = { sm: 8, md: 10, lg: 16, xl: 20, xxl: 24, full: 9999 } as const
export const CARD_SHADOW = "0px 4px 4px rgba(30, 31, 31, 0.25)"
export const TOUCH_TARGET = 44
export const HEADER_HEIGHT = 56
/** Keeps lines readable when the app is opened on a tablet or a desktop. */
export const CONTENT_WIDTH = 720

const onWeb = Platform.OS === "web"

/** A family must carry the name that its file is loaded under, in config/fonts. */
function family(name: string): string {
  return onWeb ? `${name}, system-ui, sans-serif` : name
}

export const FONTS = {
  body: family("Inter_400Regular"),
  strong: family("Inter_600SemiBold"),
  heading: family("Montserrat_700Bold"),
} as const

/**
 * A length that follows the reader's text size. Phones scale text by themselves; a browser does so
 * only for rem, which React Native's types do not know.
 */
export function textLength(points: number, maxScale?: number): number {
  if (!onWeb) return points
  const rem = `${points / 16}rem`
  return (maxScale ? `min(${rem}, ${points * maxScale}px)` : rem) as unknown as number
}

/** How far headings grow. What is already large grows least, as the phones' own scales do. */
export const HEADING_MAX_SCALE = { medium: 1.75, large: 1.5, display: 1.25 } as const

/** Text in a bar that does not scroll, which must leave room for the page under it. */
export function barText(
  size: number,
  lineHeight: number,
): { fontSize: number; lineHeight: number; maxFontSizeMultiplier: number } {
  const maxScale = 1.4
  return {
    fontSize: textLength(size, maxScale),
    lineHeight: textLength(lineHeight, maxScale),
    maxFontSizeMultiplier: maxScale,
  }
}

type Steps = Record<"sm" | "md" | "lg" | "true", number>

function steps(sm: number, md: number, lg: number, max?: typeof HEADING_MAX_SCALE): Steps {
  const middle = textLength(md, max?.large)
  return {
    sm: textLength(sm, max?.medium),
    md: middle,
    lg: textLength(lg, max?.display),
    true: middle,
  }
}

const bodySizes = { size: steps(12, 14, 16), lineHeight: steps(16, 20, 22) }

export const tamaguiConfig = createTamagui({
  tokens: createTokens({
    color: COLOURS,
    space: { ...SPACE, true: SPACE.lg },
    size: { touch: TOUCH_TARGET, true: TOUCH_TARGET },
    radius: { ...RADIUS, true: RADIUS.md },
    zIndex: { true: 0 },
  }),
  themes: { light: { background: COLOURS.page, color: COLOURS.ink } },
  fonts: {
    body: createFont({ family: FONTS.body, ...bodySizes }),
    strong: createFont({ family: FONTS.strong, ...bodySizes }),
    headline: createFont({
      family: FONTS.heading,
      size: steps(16, 20, 26, HEADING_MAX_SCALE),
      lineHeight: steps(22, 26, 32, HEADING_MAX_SCALE),
    }),
  },
  settings: {
    // Nothing is drawn on a server, and preparing for that would draw every part twice.
    disableSSR: true,
    defaultFont: "body",
    defaultPosition: "relative",
    styleCompat: "react-native",
  },
})

type ThemeConfig = typeof tamaguiConfig

declare module "tamagui" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui is typed by merging
  interface TamaguiCustomConfig extends ThemeConfig {}
}
