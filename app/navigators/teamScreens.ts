import { DetailsScreen } from "@/screens/Account/Details/DetailsScreen"
import { JoinConfirmationScreen } from "@/screens/Account/Join/JoinConfirmationScreen"
import { JoinScreen } from "@/screens/Account/Join/JoinScreen"
import { MemberScreen } from "@/screens/Manager/Member/MemberScreen"
import { TeamScreen } from "@/screens/Manager/Team/TeamScreen"
import { AvailabilityScreen } from "@/screens/Staff/Availability/AvailabilityScreen"

import { MEMBERS, type ScreenList, SIGNED_IN } from "./screenList"

export type TeamParams = {
  Join: undefined
  JoinConfirmation: { joinCode: string }
  Details: undefined
  Availability: undefined
  Team: { show?: string; open?: "code" } | undefined
  Member: { userId: string }
}

export const TEAM_SCREENS: ScreenList<TeamParams> = {
  Join: { path: "join", title: "Join organisation", audiences: SIGNED_IN, component: JoinScreen },
  JoinConfirmation: {
    path: "join/:joinCode",
    title: "Join organisation",
    audiences: SIGNED_IN,
    component: JoinConfirmationScreen,
  },
  Details: {
    path: "profile/details",
    title: "Your details",
    audiences: MEMBERS,
    component: DetailsScreen,
  },
  Availability: {
    path: "profile/availability",
    title: "Availability",
    audiences: ["staff", "manager"],
    component: AvailabilityScreen,
  },
  Team: { path: "team", title: "Team", audiences: ["manager"], component: TeamScreen },
  Member: {
    path: "team/:userId",
    title: "Team member",
    audiences: ["manager"],
    component: MemberScreen,
  },
}
