import { offerRoutes } from "@core/contract/offers"

import { acceptOffer } from "../services/offers/accept.service"
import type { OfferAnswer } from "../services/offers/answerRefusals"
import { declineOffer, markAvailable } from "../services/offers/offerAnswers.service"
import { listCandidates, listOwnOffers, trackOffers } from "../services/offers/offerLists.service"
import { sendOffers } from "../services/offers/offers.service"
import { actorOf } from "../services/shared/actor"
import { type Call, type Endpoint, handle } from "./handle"

function answerOf({
  orgId,
  caller,
  params,
  body,
}: Call<typeof offerRoutes.acceptOffer>): OfferAnswer {
  return { orgId, userId: caller.userId, offerId: params.id, shiftVersion: body.shiftVersion }
}

export const offerEndpoints: Endpoint[] = [
  handle(offerRoutes.listCandidates, ({ ctx, params, query }) =>
    listCandidates(ctx, params.id, query),
  ),
  handle(offerRoutes.sendOffers, (call) =>
    sendOffers(call.ctx, actorOf(call), call.params.id, call.body.userIds),
  ),
  handle(offerRoutes.trackOffers, ({ ctx, params, query }) => trackOffers(ctx, params.id, query)),
  handle(offerRoutes.listOwnOffers, ({ ctx, caller, membership, query }) =>
    listOwnOffers(ctx, caller.userId, [membership], query),
  ),
  handle(offerRoutes.listAllOwnOffers, ({ ctx, caller, query }) =>
    listOwnOffers(ctx, caller.userId, caller.memberships, query),
  ),
  handle(offerRoutes.acceptOffer, (call) => acceptOffer(call.ctx, answerOf(call))),
  handle(offerRoutes.markAvailable, (call) => markAvailable(call.ctx, answerOf(call))),
  handle(offerRoutes.declineOffer, (call) => declineOffer(call.ctx, answerOf(call))),
]
