import { memberRoutes } from "@core/contract/members"

import { api } from "./api"
import { mutationEndpoint, pagedEndpoint, queryEndpoint } from "./endpoints"

export const membersApi = api.injectEndpoints({
  endpoints: (build) => ({
    teamPages: pagedEndpoint(build, memberRoutes.listMembers, ["members"]),
    readMember: queryEndpoint(build, memberRoutes.readMember, ["members"]),
    editMember: mutationEndpoint(build, memberRoutes.editMember, ["members", "me"]),
    giveJobRoles: mutationEndpoint(build, memberRoutes.giveJobRoles, ["members", "me"]),
  }),
})

export const {
  useTeamPagesInfiniteQuery,
  useReadMemberQuery,
  useEditMemberMutation,
  useGiveJobRolesMutation,
} = membersApi
