import { accountRoutes } from "./account"
import { alertRoutes } from "./alerts"
import { availabilityRoutes } from "./availability"
import { bookingRoutes } from "./bookings"
import { chatRoutes } from "./chat"
import { healthRoutes } from "./health"
import { historyRoutes } from "./history"
import { homeRoutes } from "./home"
import { invitationRoutes } from "./invitations"
import { memberRoutes } from "./members"
import { offerRoutes } from "./offers"
import { orgRoutes } from "./orgs"
import { payrollRoutes } from "./payroll"
import type { Route } from "./route"
import { shiftRoutes } from "./shifts"
import { signInRoutes } from "./signIn"
import { timesheetRoutes } from "./timesheets"
import { timeZoneRoutes } from "./timeZones"

/** Every route, by area. For the server and tests: the apps import only the areas they use. */
export const ROUTE_AREAS: Record<string, Record<string, Route>> = {
  "Sign-in": signInRoutes,
  Account: accountRoutes,
  Organisations: orgRoutes,
  Team: memberRoutes,
  Home: homeRoutes,
  Shifts: shiftRoutes,
  Offers: offerRoutes,
  Bookings: bookingRoutes,
  Timesheets: timesheetRoutes,
  Availability: availabilityRoutes,
  Alerts: alertRoutes,
  Messages: chatRoutes,
  Payroll: payrollRoutes,
  History: historyRoutes,
  Invitations: invitationRoutes,
  "Time zones": timeZoneRoutes,
  Health: healthRoutes,
}

export const ALL_ROUTES: Route[] = Object.values(ROUTE_AREAS).flatMap(Object.values)
