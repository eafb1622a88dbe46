import { type Action, type MemberStatus, can } from "@core/rules/permissions"

import type { Tx } from "../../database/client"
import { forbidden, type Refusal } from "../../refusal"
import type { Actor } from "./actor"

export function wrongRole({ active }: { active: boolean }): Refusal {
  return active
    ? forbidden("managers_only", "Only a manager can do that")
    : forbidden("not_active", "You are no longer an active member of this organisation")
}

/** For a transaction that has waited its turn, during which the actor may have lost their role. */
export async function authoriseAgain(
  tx: Tx,
  { orgId, userId }: Actor,
  action: Action,
): Promise<MemberStatus> {
  const held = await tx.membership.findUniqueOrThrow({ where: { orgId_userId: { orgId, userId } } })
  if (!can(held, action)) throw wrongRole(held)
  return held
}
