import type { ComponentType } from "react"
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import CircleUser from "lucide-react-native/icons/circle-user"
import Clock from "lucide-react-native/icons/clock"
import House from "lucide-react-native/icons/house"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Sun from "lucide-react-native/icons/sun"

import type { IconShape } from "@/components/Common/Icon"
import { OwnProfileScreen } from "@/screens/Account/Profile/OwnProfileScreen"
import { ShiftsScreen } from "@/screens/Manager/Shifts/ShiftsScreen"
import { ReviewScreen } from "@/screens/Manager/Timesheets/ReviewScreen"
import { TodayScreen } from "@/screens/Manager/Today/TodayScreen"
import { MessagesScreen } from "@/screens/Messages/Conversations/MessagesScreen"
import type { TabName } from "@/screens/ScreenProps"
import { AccessEndedScreen } from "@/screens/Staff/AccessEnded/AccessEndedScreen"
import { OffersScreen } from "@/screens/Staff/Offers/OffersScreen"
import { RotaScreen } from "@/screens/Staff/Rota/RotaScreen"
import { MyTimesheetsScreen } from "@/screens/Staff/Timesheets/MyTimesheetsScreen"
import type { HomeCounts } from "@/services/hooks/useHomeCounts"
import type { EffectiveRole } from "@core/rules/permissions"

interface TabEntry {
  path: string
  title: string
  icon: IconShape
  component: ComponentType
  /** The count on its icon, and the word that follows the count for a screen reader. */
  badge?: [count: keyof HomeCounts, meaning: string]
}

export const TABS: Record<TabName, TabEntry> = {
  Offers: {
    path: "offers",
    title: "Offers",
    icon: BriefcaseBusiness,
    component: OffersScreen,
    badge: ["offersToAnswer", "to answer"],
  },
  Rota: { path: "rota", title: "Rota", icon: CalendarDays, component: RotaScreen },
  MyTimesheets: {
    path: "timesheets",
    title: "Timesheets",
    icon: Clock,
    component: MyTimesheetsScreen,
    badge: ["hoursToSend", "to submit"],
  },
  Today: { path: "today", title: "Today", icon: Sun, component: TodayScreen },
  Shifts: {
    path: "shifts",
    title: "Shifts",
    icon: CalendarDays,
    component: ShiftsScreen,
    badge: ["openPlaces", "to fill"],
  },
  Review: {
    path: "review",
    title: "Timesheets",
    icon: Clock,
    component: ReviewScreen,
    badge: ["sheetsToReview", "to review"],
  },
  Messages: {
    path: "messages",
    title: "Messages",
    icon: MessageCircle,
    component: MessagesScreen,
    badge: ["unreadMessages", "unread"],
  },
  Profile: { path: "profile", title: "Profile", icon: CircleUser, component: OwnProfileScreen },
  Access: { path: "home", title: "Home", icon: House, component: AccessEndedScreen },
}

export const TAB_SETS: Record<EffectiveRole, readonly TabName[]> = {
  staff: ["Offers", "Rota", "MyTimesheets", "Messages", "Profile"],
  manager: ["Today", "Shifts", "Review", "Messages", "Profile"],
  former: ["Access", "MyTimesheets", "Profile"],
}
