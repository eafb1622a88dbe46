import { AlertsScreen } from "@/screens/Account/AlertsScreen"
import { DetailsScreen } from "@/screens/Account/DetailsScreen"
import { JoinScreen } from "@/screens/Account/JoinScreen"
import { MemberScreen } from "@/screens/Manager/MemberScreen"
import { TeamScreen } from "@/screens/Manager/TeamScreen"

import { MEMBERS, type ScreenList, SIGNED_IN } from "./screenList"

export type TeamParams = {
  Join: undefined
  Alerts: undefined
  Details: undefined
  Team: { show?: string } | undefined
  Member: { userId: string }
}

export const TEAM_SCREENS: ScreenList<TeamParams> = {
  Join: { path: "join", title: "Join organisation", audiences: SIGNED_IN, component: JoinScreen },
  Alerts: { path: "alerts", title: "Alerts", audiences: MEMBERS, component: AlertsScreen },
  Details: {
    path: "profile/details",
    title: "Your details",
    audiences: MEMBERS,
    component: DetailsScreen,
  },
  Team: { path: "team", title: "Team", audiences: ["manager"], component: TeamScreen },
  Member: {
    path: "team/:userId",
    title: "Team member",
    audiences: ["manager"],
    component: MemberScreen,
  },
}
