import type { NavigatorScreenParams } from "@react-navigation/native"

import type { TabName } from "@/screens/ScreenProps"

import { ALERT_SCREENS, type AlertParams } from "./alertScreens"
import { BOOKING_SCREENS, type BookingParams } from "./bookingScreens"
import { MESSAGE_SCREENS, type MessageParams } from "./messageScreens"
import type { Audience, ScreenEntry } from "./screenList"
import { SHIFT_SCREENS, type ShiftParams } from "./shiftScreens"
import { SIGN_IN_SCREENS, type SignInParams } from "./signInScreens"
import { TEAM_SCREENS, type TeamParams } from "./teamScreens"
import { TIMESHEET_SCREENS, type TimesheetParams } from "./timesheetScreens"

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation is typed by merging
  namespace ReactNavigation {
    interface RootParamList
      extends
        SignInParams,
        TeamParams,
        ShiftParams,
        BookingParams,
        TimesheetParams,
        AlertParams,
        MessageParams {
      Home: NavigatorScreenParams<Record<TabName, undefined>> | undefined
    }
  }
}

const SCREENS: Record<string, ScreenEntry> = {
  ...SIGN_IN_SCREENS,
  ...TEAM_SCREENS,
  ...SHIFT_SCREENS,
  ...BOOKING_SCREENS,
  ...TIMESHEET_SCREENS,
  ...ALERT_SCREENS,
  ...MESSAGE_SCREENS,
}

export function screensFor(audience: Audience): [name: string, entry: ScreenEntry][] {
  return Object.entries(SCREENS).filter(([, { audiences }]) => audiences.includes(audience))
}
