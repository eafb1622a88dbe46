import type { Membership } from "@core/contract/members"
import type { MemberStatus } from "@core/rules/permissions"

/** Who is acting, in the organisation of the record that they are acting on. */
export interface Actor {
  orgId: string
  userId: string
}

/** An actor whose membership decides what they are shown. */
export interface Viewer<Held extends MemberStatus = MemberStatus> extends Actor {
  membership: Held
}

export function actorOf(call: {
  caller: { userId: string }
  membership: Membership
}): Viewer<Membership> {
  const { caller, membership } = call
  return { orgId: membership.orgId, userId: caller.userId, membership }
}
