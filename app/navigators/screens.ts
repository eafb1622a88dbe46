import type { NavigatorScreenParams } from "@react-navigation/native"

import type { TabName } from "@/screens/ScreenProps"

import { MESSAGE_SCREENS, type MessageParams } from "./messageScreens"
import type { Audience, ScreenEntry } from "./screenList"
import { SIGN_IN_SCREENS, type SignInParams } from "./signInScreens"
import { TEAM_SCREENS, type TeamParams } from "./teamScreens"
import { WORK_SCREENS, type WorkParams } from "./workScreens"

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation is typed by merging
  namespace ReactNavigation {
    interface RootParamList extends SignInParams, TeamParams, WorkParams, MessageParams {
      Home: NavigatorScreenParams<Record<TabName, undefined>> | undefined
    }
  }
}

const SCREENS: Record<string, ScreenEntry> = {
  ...SIGN_IN_SCREENS,
  ...TEAM_SCREENS,
  ...WORK_SCREENS,
  ...MESSAGE_SCREENS,
}

export function screensFor(audience: Audience): [name: string, entry: ScreenEntry][] {
  return Object.entries(SCREENS).filter(([, { audiences }]) => audiences.includes(audience))
}
