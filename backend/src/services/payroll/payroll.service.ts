import type { Page } from "@core/contract/common"
import type {
  DateRange,
  ShiftProfit,
  Outstanding,
  PersonPay,
  RangeTotals,
} from "@core/contract/payroll"
import { shownName } from "@core/rules/text"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { type PageRequest, toPage } from "../shared/paging"
import { shiftKey } from "./payroll.queries"
import { selectPeoplePay, selectProfit, selectRangeTotals } from "./reports.queries"

function outstandingIn({ upcoming, missing, submitted, returned }: Outstanding): Outstanding {
  return { upcoming, missing, submitted, returned }
}

export async function listProfit(
  { db, clock }: Context,
  orgId: string,
  query: DateRange & PageRequest,
): Promise<Page<ShiftProfit>> {
  const rows = await selectProfit(db, clock.now(), orgId, query)
  const shifts = rows.map((row) => ({
    ...row,
    charge: row.chargeRate === null ? null : row.charge,
    margin: row.chargeRate === null ? null : row.charge - row.pay,
    outstanding: outstandingIn(row),
  }))
  return toPage(shifts, query.limit, shiftKey)
}

export async function readRangeTotals(
  { db, clock }: Context,
  orgId: string,
  range: DateRange,
): Promise<RangeTotals> {
  const row = await selectRangeTotals(db, clock.now(), orgId, range)
  const unknown = row.unratedJobs > 0 && row.unratedSheets === row.sheets
  return {
    ...row,
    charge: unknown ? null : row.charge,
    margin: unknown ? null : row.charge - (row.pay - row.unratedPay),
    outstanding: outstandingIn(row),
  }
}

export async function listPayroll(
  db: Tx,
  orgId: string,
  query: DateRange & PageRequest,
): Promise<Page<PersonPay>> {
  const rows = await selectPeoplePay(db, orgId, query)
  const people = rows.map((row) => ({ ...row, name: shownName(row.name) }))
  return toPage(people, query.limit, ({ sortName, userId }) => [sortName, userId])
}
