import type { Membership } from "@core/contract/me"
import type { Belonging } from "@core/rules/permissions"

/** Who is acting, in the organisation of the record that they are acting on. */
export interface Actor {
  orgId: string
  userId: string
  membership: Belonging
}

export function actorOf(call: {
  orgId: string
  caller: { userId: string }
  membership: Membership
}): Actor & { membership: Membership } {
  return { orgId: call.orgId, userId: call.caller.userId, membership: call.membership }
}
