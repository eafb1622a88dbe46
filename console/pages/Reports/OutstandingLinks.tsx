import type { ReactElement } from "react"

import type { Outstanding } from "@core/contract/payroll"

import { outstandingParts } from "./caveats"
import { type TimesheetFilter, TimesheetsLink } from "./TimesheetsLink"

interface OutstandingLinksProps {
  outstanding: Outstanding
  filter: TimesheetFilter
}

export function OutstandingLinks({ outstanding, filter }: OutstandingLinksProps): ReactElement {
  return (
    <>
      {outstandingParts(outstanding).map(({ state, label }) => (
        <TimesheetsLink key={state} filter={{ ...filter, state }}>
          {label}
        </TimesheetsLink>
      ))}
    </>
  )
}
