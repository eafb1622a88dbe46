import type { z } from "zod"

import type { me, accountRoutes } from "@core/contract/account"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { signedOut } from "../../refusal"
import { fillMissingNames } from "../members/memberNames.service"
import { type Caller, identify } from "../shared/caller.service"
import { transact } from "../shared/transaction"
import { type LockedUser, lockUser } from "./account.queries"

type ProfileChange = z.output<typeof accountRoutes.editMe.body>

export function describeCaller({ user, memberships, invitations }: Caller): z.input<typeof me> {
  return {
    user,
    invitations,
    memberships: memberships.filter(
      ({ left, hidden, unsettled }) => !(left || hidden) || unsettled,
    ),
  }
}

/** Holds the account until the transaction ends, so that it cannot be deleted meanwhile. */
export async function lockAccount(tx: Tx, userId: string): Promise<LockedUser> {
  const account = await lockUser(tx, userId)
  if (!account) throw signedOut()
  return account
}

export async function saveProfile(tx: Tx, userId: string, change: ProfileChange): Promise<void> {
  if (Object.keys(change).length === 0) return
  const { name, phone, notificationsOn } = change
  const { count } = await tx.user.updateMany({
    where: { id: userId, deletedAt: null },
    data: { name, phone: phone === "" ? null : phone, notificationsOn },
  })
  if (count === 0) throw signedOut()
  await announce(tx, { topics: ["me"], userIds: [userId] })
  if (notificationsOn === false) {
    await tx.notification.updateMany({
      where: { userId, emailDueAt: { not: null } },
      data: { emailDueAt: null },
    })
  }
  if (name === undefined && phone === undefined) return

  if (name) await fillMissingNames(tx, userId, name)
  for (const { orgId } of await tx.membership.findMany({ where: { userId, leftAt: null } })) {
    await announce(tx, { topics: ["members", "shifts", "timesheets"], managersOf: orgId })
  }
}

export async function editProfile(
  ctx: Context,
  caller: Caller,
  change: ProfileChange,
): Promise<z.input<typeof me>> {
  await transact(ctx, (tx) => saveProfile(tx, caller.userId, change))
  return describeCaller(await identify(ctx, caller.tokenHash))
}

export async function savePushToken(db: Tx, sessionId: string, pushToken: string): Promise<void> {
  await db.session.updateMany({ where: { id: sessionId }, data: { pushToken } })
}
