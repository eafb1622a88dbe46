import { Linking } from "react-native"
import { getStateFromPath, type LinkingOptions, type PathConfigMap } from "@react-navigation/native"

import type { RootParams } from "@/screens/ScreenProps"
import type { RootState } from "@/store/types"
import { selectMembership } from "@/store/workspaceSlice"
import { can, type EffectiveRole } from "@core/rules/permissions"

import type { Audience, ScreenEntry } from "./screenList"
import { screensFor } from "./screens"
import { signedOutStack } from "./signInScreens"
import { TAB_SETS, TABS } from "./tabSets"

export type StackState = NonNullable<ReturnType<typeof getStateFromPath>>

export const LINK_PREFIX = "shifttimesheet://"

/** Android's `getInitialURL` can hang, and the app must open all the same. */
const LAUNCH_LINK_WAIT_MS = 150

/** The link that a phone opened the app with, or else the link to home. */
export function launchLink(): Promise<string> {
  return new Promise((resolve) => {
    setTimeout(() => resolve(LINK_PREFIX), LAUNCH_LINK_WAIT_MS)
    void Linking.getInitialURL().then((url) =>
      resolve(url?.startsWith(LINK_PREFIX) ? url : LINK_PREFIX),
    )
  })
}

export function hasTabs(audience: Audience): audience is EffectiveRole {
  return audience in TAB_SETS
}

/** The addresses of this audience's screens, and of no one else's. */
export function linkConfig(audience: Audience): NonNullable<LinkingOptions<RootParams>["config"]> {
  const screens: Record<string, unknown> = Object.fromEntries(
    screensFor(audience).map(([name, { path }]) => [name, path]),
  )
  if (hasTabs(audience)) {
    const tabs = TAB_SETS[audience].map((name) => [name, TABS[name].path])
    screens.Home = { screens: Object.fromEntries(tabs) }
  }
  return { screens: screens as PathConfigMap<RootParams> }
}

export function homeState(audience: Audience, state: RootState): StackState {
  const signedInHome = hasTabs(audience) ? "Home" : "Join"
  const names = audience === "signedOut" ? signedOutStack(state) : [signedInHome]
  return { routes: names.map((name) => ({ name })) }
}

/** Home, showing the tab whose address the screen's own begins with, if there is one. */
function homeUnder({ path }: ScreenEntry, side: EffectiveRole): StackState["routes"][number] {
  const tab = TAB_SETS[side].find((name) => path.startsWith(`${TABS[name].path}/`))
  return { name: "Home", state: tab && { routes: [{ name: tab }] } }
}

/** The screen at an address, on top of home so that back has somewhere to go. */
export function stateAt(
  path: string,
  audience: Audience,
  state: RootState,
): StackState | undefined {
  let linked: StackState | undefined
  try {
    linked = getStateFromPath(path, linkConfig(audience))
  } catch {
    // A malformed escape, such as a lone "%".
    return undefined
  }
  const [screen] = linked?.routes ?? []
  if (!screen) return undefined
  const entry = screensFor(audience).find(([name]) => name === screen.name)?.[1]
  if (entry?.needs && !can(selectMembership(state), entry.needs)) return undefined
  const bottom =
    entry && hasTabs(audience) ? homeUnder(entry, audience) : homeState(audience, state).routes[0]
  return !bottom || bottom.name === screen.name ? linked : { routes: [bottom, screen] }
}
