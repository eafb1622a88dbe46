import { invitationRoutes as routes } from "@core/contract/invitations"

import { api } from "./api"
import { mutationEndpoint, pagedEndpoint } from "./endpoints"

export const invitationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    invitationPages: pagedEndpoint(build, routes.listInvitations, ["invitations"]),
    invitePeople: mutationEndpoint(build, routes.invitePeople, ["invitations"]),
    inviteInPlace: mutationEndpoint(build, routes.inviteInPlace, ["invitations"]),
    resendInvitation: mutationEndpoint(build, routes.resendInvitation, ["invitations"]),
    withdrawInvitation: mutationEndpoint(build, routes.withdrawInvitation, ["invitations"]),
    acceptInvitation: mutationEndpoint(build, routes.acceptInvitation, ["me"]),
    dismissInvitation: mutationEndpoint(build, routes.dismissInvitation, ["me"]),
  }),
})

export const {
  useInvitationPagesInfiniteQuery,
  useInvitePeopleMutation,
  useInviteInPlaceMutation,
  useResendInvitationMutation,
  useWithdrawInvitationMutation,
  useAcceptInvitationMutation,
  useDismissInvitationMutation,
} = invitationsApi
