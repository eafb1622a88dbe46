import type { NativeStackScreenProps } from "@react-navigation/native-stack"

export type TabName =
  | "Offers"
  | "Rota"
  | "MyTimesheets"
  | "Today"
  | "Shifts"
  | "Review"
  | "Messages"
  | "Profile"
  | "Access"

/** Every stack screen and its params, as the lists in navigators/ declare them. */
export type RootParams = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name]
}

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>
