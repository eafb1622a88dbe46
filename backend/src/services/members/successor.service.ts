import { recordId } from "@core/contract/common"
import { tidyAddress } from "@core/rules/emailAddress"
import { readJoinCode } from "@core/rules/joinCode"

import type { Context } from "../../context"
import { OperatorError } from "../../operatorError"
import { lockAccount } from "../account/account.service"
import { raiseAlerts } from "../alerts/alerts.service"
import { syncManagersLines } from "../chat/chatRelease.service"
import { recordHistory } from "../history/history.service"
import { transact } from "../shared/transaction"
import { announceMembership } from "./departure.service"
import { lockTeam } from "./memberLocks.queries"
import { nameMember } from "./memberNames.service"
import { roleChangeText } from "./memberWording"

/** For the operator: makes an existing account a manager, and gives the organisation's name. */
export async function appointManager(
  ctx: Context,
  organisation: string,
  email: string,
): Promise<string> {
  const { data: id } = recordId.safeParse(organisation)
  const matches = await ctx.db.organisation.findMany({
    where: id ? { id } : { OR: [{ joinCode: readJoinCode(organisation) }, { name: organisation }] },
  })
  const [org] = matches
  if (!org) throw new OperatorError(`No organisation has the name, id or join code ${organisation}`)
  if (matches.length > 1) {
    const ids = matches.map((match) => match.id).join(", ")
    throw new OperatorError(`Several organisations have that name. Give one of these ids: ${ids}`)
  }
  const user = await ctx.db.user.findUnique({ where: { email: tidyAddress(email) } })
  if (!user) throw new OperatorError(`${email} has no account. Ask them to sign in once first.`)

  const ids = { orgId: org.id, userId: user.id }
  await transact(ctx, async (tx, now) => {
    const { name } = await lockAccount(tx, user.id)
    await lockTeam(tx, org.id)
    const manager = { role: "manager" as const, active: true, hidden: false, leftAt: null }
    const held = await tx.membership.upsert({
      where: { orgId_userId: ids },
      create: { ...ids, ...manager, joinedAt: now },
      update: manager,
    })
    await nameMember(tx, ids, held.name || name)
    const text = "The server's operator made {person} a manager"
    await recordHistory(tx, now, [{ orgId: org.id, actorId: null, aboutUserId: user.id, text }])
    await syncManagersLines(tx, org.id)
    await raiseAlerts(tx, now, {
      orgId: org.id,
      to: [user.id],
      type: "membership",
      refId: org.id,
      text: roleChangeText("staff", "manager", { orgName: org.name }),
    })
    await announceMembership(tx, org.id, user.id)
  })
  return org.name
}
