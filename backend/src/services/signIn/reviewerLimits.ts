import { accountRoutes } from "@core/contract/account"
import { invitationRoutes } from "@core/contract/invitations"
import { memberRoutes } from "@core/contract/members"
import { orgRoutes } from "@core/contract/orgs"
import type { Route } from "@core/contract/route"
import { isSampleAddress } from "@core/rules/emailAddress"

import { forbidden } from "../../refusal"
import type { Caller } from "../shared/caller.service"

/** Every route that would take a reviewer out of the sample organisation, or mail a real address. */
const CLOSED_ROUTES: Route[] = [
  orgRoutes.createOrg,
  orgRoutes.previewJoin,
  orgRoutes.join,
  orgRoutes.leave,
  invitationRoutes.invitePeople,
  invitationRoutes.inviteInPlace,
  invitationRoutes.resendInvitation,
  invitationRoutes.acceptInvitation,
  accountRoutes.sendOldAddressCode,
  accountRoutes.sendNewAddressCode,
  accountRoutes.changeAddress,
  accountRoutes.deleteMe,
]

interface RouteInput {
  params: Record<string, string>
  body: unknown
}

function stepsDown(caller: Caller, route: Route, { params, body }: RouteInput): boolean {
  if (route !== memberRoutes.editMember || params.userId !== caller.userId) return false
  const { role, active } = body as { role?: string; active?: boolean }
  return role === "staff" || active === false
}

/** Keeps a store reviewer, whose code is shared and lasting, inside the sample organisation. */
export function confineReviewer(caller: Caller, route: Route, input: RouteInput): void {
  if (!isSampleAddress(caller.user.email)) return
  if (!CLOSED_ROUTES.includes(route) && !stepsDown(caller, route, input)) return
  throw forbidden(
    "sample_account",
    "The sample account stays in its sample organisation and sends no email. To try this, sign in with an address of your own.",
  )
}
