import { invitationRoutes as routes } from "@core/contract/invitations"

import { receiveList } from "../middleware/listUpload"
import { acceptInvitation, dismissInvitation } from "../services/invitations/accept.service"
import { listInvitations, withdrawInvitation } from "../services/invitations/invitations.service"
import {
  inviteInPlace,
  invitePeople,
  resendInvitation,
} from "../services/invitations/invite.service"
import { previewList } from "../services/invitations/preview.service"
import { actorOf } from "../services/shared/actor"
import { type Endpoint, handle } from "./handle"

export const invitationEndpoints: Endpoint[] = [
  handle(routes.previewList, async ({ ctx, req, res, caller, orgId }) =>
    previewList(ctx, { orgId, userId: caller.userId }, () => receiveList(req, res)),
  ),
  handle(routes.invitePeople, (call) => invitePeople(call.ctx, actorOf(call), call.body.people)),
  handle(routes.inviteInPlace, (call) =>
    inviteInPlace(call.ctx, actorOf(call), call.params.userId, call.body.email),
  ),
  handle(routes.listInvitations, ({ ctx, orgId, query }) => listInvitations(ctx, orgId, query)),
  handle(routes.resendInvitation, (call) =>
    resendInvitation(call.ctx, actorOf(call), call.params.invitationId, call.newId),
  ),
  handle(routes.withdrawInvitation, ({ ctx, orgId, params }) =>
    withdrawInvitation(ctx, orgId, params.invitationId),
  ),
  handle(routes.acceptInvitation, ({ ctx, caller, params, body }) =>
    acceptInvitation(ctx, caller, params.id, body.name),
  ),
  handle(routes.dismissInvitation, ({ ctx, caller, params }) =>
    dismissInvitation(ctx, caller, params.id),
  ),
]
