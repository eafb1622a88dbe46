import type { ReactElement, ReactNode } from "react"
import { Link } from "react-router"

import { useMembership } from "@/services/hooks/useMembership"
import type { DateRange } from "@core/contract/payroll"
import type { HoursState } from "@core/rules/timesheets"

import { FOLLOWS_OWN_PAGE, pathOf } from "../../navigation/address"

export type TimesheetFilter = DateRange & { state?: HoursState; shiftId?: string; userId?: string }

interface TimesheetsLinkProps {
  filter: TimesheetFilter
  children: ReactNode
}

/** Leads from a count to the rows behind it. */
export function TimesheetsLink({ filter, children }: TimesheetsLinkProps): ReactElement {
  const params = { org: useMembership().orgId, ...filter }
  return (
    <Link
      className="count-link"
      to={pathOf({ page: "timesheets", params })}
      state={FOLLOWS_OWN_PAGE}
    >
      {children}
    </Link>
  )
}
