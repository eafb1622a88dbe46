import type { z } from "zod"

import type { Organisation, OrgSettings, orgRoutes } from "@core/contract/orgs"
import { currencyDecimals, formatAmount, MAX_RATE } from "@core/rules/money"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { conflict, type Refusal } from "../../refusal"
import { transact } from "../shared/transaction"
import { lockSettings } from "./orgs.queries"
import { readOrg } from "./orgs.service"

function currencyRefusal(code: string, message: string): Refusal {
  return conflict(code, message, { fields: { currency: message } })
}

/**
 * Rates keep the figures that were typed. They are stored in minor units, so without this a rate
 * of 1200.00 pounds would turn into 120,000 yen.
 */
async function keepRateFigures(tx: Tx, org: Organisation, currency: string): Promise<void> {
  const times = 10 ** currencyDecimals(currency)
  const over = 10 ** currencyDecimals(org.currency)
  for (const role of await tx.jobRole.findMany({ where: { orgId: org.id } })) {
    const restate = (rate: number): number => {
      const restated = (rate * times) / over
      if (Number.isInteger(restated) && restated <= MAX_RATE) return restated
      const figure = formatAmount(rate, org.currency)
      throw currencyRefusal(
        "rate_unfit",
        `${role.name} has a rate of ${figure}, which cannot be a rate in ${currency}. Change that rate first.`,
      )
    }
    await tx.jobRole.update({
      where: { id: role.id },
      data: {
        defaultPayRate: restate(role.defaultPayRate),
        chargeRate: role.chargeRate && restate(role.chargeRate),
      },
    })
  }
}

export async function readSettings(db: Tx, id: string): Promise<OrgSettings> {
  // The ordering makes PostgreSQL use the index, where it might otherwise scan for any shift.
  const firstShift = await db.shift.findFirst({
    where: { orgId: id },
    orderBy: { date: "asc" },
    select: { date: true },
  })
  return { ...(await readOrg(db, id)), currencyFixed: firstShift !== null }
}

export function editOrg(
  ctx: Context,
  id: string,
  change: z.output<typeof orgRoutes.editOrg.body>,
): Promise<Organisation> {
  return transact(ctx, async (tx) => {
    await lockSettings(tx, id)
    const org = await readSettings(tx, id)
    if (change.currency && change.currency !== org.currency) {
      if (org.currencyFixed) {
        const message = `The currency stays ${org.currency}, because there are shifts priced in it`
        throw currencyRefusal("currency_fixed", message)
      }
      await keepRateFigures(tx, org, change.currency)
    }
    await announce(tx, { topics: ["me", "org", "jobRoles"], membersOf: id })
    return tx.organisation.update({ where: { id }, data: change })
  })
}
