import type { z } from "zod"

import type { Organisation, OrgSettings, orgRoutes } from "@core/contract/orgs"
import { currencyDecimals, formatAmount, MAX_RATE } from "@core/rules/money"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { conflict, type Refusal } from "../../refusal"
import { transact } from "../shared/transaction"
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
    for (const rate of [role.defaultPayRate, role.chargeRate ?? 0]) {
      const restated = (rate * times) / over
      if (Number.isInteger(restated) && restated <= MAX_RATE) continue
      const figure = formatAmount(rate, org.currency)
      throw currencyRefusal(
        "rate_unfit",
        `${role.name} has a rate of ${figure}, which cannot be a rate in ${currency}. Change that rate first.`,
      )
    }
  }
  await tx.$executeRaw`
    UPDATE "JobRole" SET
      "defaultPayRate" = "defaultPayRate"::bigint * ${times}::int / ${over}::int,
      "chargeRate" = "chargeRate"::bigint * ${times}::int / ${over}::int
    WHERE "orgId" = ${org.id}::uuid`
}

export async function readSettings(db: Tx, id: string): Promise<OrgSettings> {
  const [{ currencyFixed }] = await db.$queryRaw<[{ currencyFixed: boolean }]>`
    SELECT (SELECT date FROM "Shift" WHERE "orgId" = ${id}::uuid ORDER BY date LIMIT 1) IS NOT NULL
      AS "currencyFixed"`
  return { ...(await readOrg(db, id)), currencyFixed }
}

export function editOrg(
  ctx: Context,
  id: string,
  change: z.output<typeof orgRoutes.editOrg.body>,
): Promise<Organisation> {
  return transact(ctx, async (tx) => {
    // Waits for any shift that is being made, and holds back the next, so a first one is seen.
    await tx.$executeRaw`SELECT FROM "Organisation" WHERE id = ${id}::uuid FOR UPDATE`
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
