import { createHmac } from "node:crypto"

import type { z } from "zod"

import type { Page } from "@core/contract/common"
import { NEW_ORGS_CLOSED, type Organisation, type orgFields } from "@core/contract/orgs"
import type { RatedRole } from "@core/contract/payroll"
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from "@core/rules/joinCode"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { forbidden } from "../../refusal"
import { lockAccount } from "../account/account.service"
import { recordHistory } from "../history/history.service"
import { nameMember } from "../members/memberNames.service"
import { type Limit, spend } from "../shared/limits"
import { cursorKey, type PageRequest, readCursor, toPage } from "../shared/paging"
import { authoriseAgain } from "../shared/roleCheck"
import { transact } from "../shared/transaction"
import { lockNewOrganisations } from "./orgs.queries"

const ORGS_PER_DAY: Limit = {
  name: "orgs",
  points: 50,
  seconds: 86_400,
  scaled: true,
  message: "You have created too many organisations today.",
}

/** The code cannot be guessed without the server's secret, and a repeated request gets the same. */
function joinCodeFor({ config }: Context, requestId: string): string {
  const bytes = createHmac("sha256", config.secret).update(`join code ${requestId}`).digest()
  return Array.from({ length: JOIN_CODE_LENGTH }, (_, place) =>
    JOIN_CODE_ALPHABET.charAt(bytes.readUInt32BE(place * 4) % JOIN_CODE_ALPHABET.length),
  ).join("")
}

export function readOrg(db: Tx, id: string): Promise<Organisation> {
  return db.organisation.findUniqueOrThrow({ where: { id } })
}

/** Anyone may create a server's first organisation. After that the operator's setting decides. */
export async function mayCreateOrg(db: Tx, { config }: Context, userId: string): Promise<boolean> {
  if (config.newOrganisations === "anyone") return true
  const real = { isSample: false }
  const managed = { userId, role: "manager", active: true, org: real } as const
  if (await db.membership.findFirst({ where: managed })) return true
  return (await db.organisation.findFirst({ where: real, select: { id: true } })) === null
}

export async function createOrg(
  ctx: Context,
  userId: string,
  id: string,
  fields: z.output<typeof orgFields>,
): Promise<Organisation> {
  await spend(ctx, ORGS_PER_DAY, userId)
  return transact(ctx, async (tx, now) => {
    const { name } = await lockAccount(tx, userId)
    await lockNewOrganisations(tx)
    if (!(await mayCreateOrg(tx, ctx, userId)))
      throw forbidden("new_organisations_closed", NEW_ORGS_CLOSED)
    const { count } = await tx.organisation.createMany({
      data: { ...fields, id, joinCode: joinCodeFor(ctx, id), createdAt: now },
      skipDuplicates: true,
    })
    if (count === 1) {
      await tx.membership.create({
        data: { orgId: id, userId, role: "manager", joinedAt: now },
      })
      await nameMember(tx, { orgId: id, userId }, name)
      const text = "Created the organisation"
      await recordHistory(tx, now, [{ orgId: id, actorId: userId, aboutUserId: userId, text }])
      await announce(tx, { topics: ["me"], userIds: [userId] })
    } else {
      // A repeat can come long after, and its reply holds the join code, so check the role again.
      await authoriseAgain(tx, { orgId: id, userId }, "org.manage")
    }
    return readOrg(tx, id)
  })
}

export function replaceJoinCode(
  ctx: Context,
  id: string,
  requestId: string,
): Promise<Organisation> {
  return transact(ctx, async (tx) => {
    await announce(tx, { topics: ["org"], managersOf: id })
    return tx.organisation.update({
      where: { id },
      data: { joinCode: joinCodeFor(ctx, requestId) },
    })
  })
}

export async function listJobRoles(
  db: Tx,
  orgId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<RatedRole>> {
  const last = readCursor(cursor, [cursorKey.text, cursorKey.id])
  const beyond = last && [{ name: { gt: last[0] } }, { name: last[0], id: { gt: last[1] } }]
  const rows = await db.jobRole.findMany({
    where: { orgId, OR: beyond ?? undefined },
    orderBy: [{ name: "asc" }, { id: "asc" }],
    take: limit + 1,
  })
  return toPage(rows, limit, ({ name, id }) => [name, id])
}
