import type { ComponentType } from "react"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

import type { RootParams } from "@/screens/ScreenProps"
import type { Action, EffectiveRole } from "@core/rules/permissions"

/** Who is looking. A `newcomer` is signed in but belongs to no organisation. */
export type Audience = "signedOut" | "newcomer" | EffectiveRole

export interface ScreenEntry<Screen = object> {
  /** Its address, such as `shifts/:shiftId`. */
  path: string
  title: string
  /** For anyone else the screen does not exist, and its address leads home. */
  audiences: readonly Audience[]
  /** For a screen that the staff tabs offer only to a manager who is in My work. */
  needs?: Action
  component: Screen
}

export type ScreenList<Params> = {
  [Name in keyof Params & keyof RootParams]: ScreenEntry<
    ComponentType<NativeStackScreenProps<RootParams, Name>>
  >
}

export const SIGNED_IN: readonly Audience[] = ["newcomer", "staff", "manager", "former"]
export const MEMBERS: readonly Audience[] = ["staff", "manager", "former"]
