import type { ComponentType } from "react"
import Banknote from "lucide-react-native/icons/banknote"
import Building from "lucide-react-native/icons/building"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import ClipboardCheck from "lucide-react-native/icons/clipboard-check"
import Download from "lucide-react-native/icons/download"
import Tags from "lucide-react-native/icons/tags"
import TrendingUp from "lucide-react-native/icons/trending-up"
import Users from "lucide-react-native/icons/users"

import type { IconShape } from "@/components/Common/Icon"

import { OrganisationPage } from "../pages/Organisation/OrganisationPage"
import { PayRunsPage } from "../pages/PayRuns/PayRunsPage"
import { ExportPage } from "../pages/Reports/ExportPage"
import { ProfitPage } from "../pages/Reports/ProfitPage"
import { RolesPage } from "../pages/Roles/RolesPage"
import { SchedulePage } from "../pages/Schedule/SchedulePage"
import { TeamPage } from "../pages/Team/TeamPage"
import { TimesheetsPage } from "../pages/Timesheets/TimesheetsPage"

export interface PageEntry {
  path: string
  title: string
  icon: IconShape
  component: ComponentType
  /** The parts of the address that it takes over from the page before. */
  keeps?: string[]
}

const RANGE = ["from", "to"]

/** In the menu's order. The first is home. */
export const PAGES: [PageEntry, ...PageEntry[]] = [
  { path: "schedule", title: "Schedule", icon: CalendarDays, component: SchedulePage },
  { path: "team", title: "Team", icon: Users, component: TeamPage },
  {
    path: "timesheets",
    title: "Timesheets",
    icon: ClipboardCheck,
    component: TimesheetsPage,
    keeps: RANGE,
  },
  {
    path: "profit",
    title: "Profit per shift",
    icon: TrendingUp,
    component: ProfitPage,
    keeps: RANGE,
  },
  { path: "export", title: "Export", icon: Download, component: ExportPage, keeps: RANGE },
  { path: "pay-runs", title: "Pay runs", icon: Banknote, component: PayRunsPage },
  { path: "roles", title: "Roles and rates", icon: Tags, component: RolesPage },
  { path: "organisation", title: "Organisation", icon: Building, component: OrganisationPage },
]
