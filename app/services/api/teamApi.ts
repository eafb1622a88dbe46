import { memberRoutes } from "@core/contract/members"
import { orgRoutes } from "@core/contract/orgs"

import { api } from "./api"
import { mutationEndpoint, pagedEndpoint, queryEndpoint } from "./endpoints"

export const teamApi = api.injectEndpoints({
  endpoints: (build) => ({
    teamPages: pagedEndpoint(build, memberRoutes.listMembers, ["members"]),
    readMember: queryEndpoint(build, memberRoutes.readMember, ["members"]),
    editMember: mutationEndpoint(build, memberRoutes.editMember, ["members", "me"]),
    giveJobRoles: mutationEndpoint(build, memberRoutes.giveJobRoles, ["members", "me"]),
    teamJobRoles: queryEndpoint(build, orgRoutes.listJobRoles, ["jobRoles"]),
    readOrg: queryEndpoint(build, orgRoutes.readOrg, ["org"]),
    replaceJoinCode: mutationEndpoint(build, orgRoutes.replaceJoinCode, ["org"]),
    previewJoin: mutationEndpoint(build, orgRoutes.previewJoin, []),
    joinOrg: mutationEndpoint(build, orgRoutes.join, ["me"]),
    leaveOrg: mutationEndpoint(build, orgRoutes.leave, ["me"]),
  }),
})

export const {
  useTeamPagesInfiniteQuery,
  useReadMemberQuery,
  useEditMemberMutation,
  useGiveJobRolesMutation,
  useTeamJobRolesQuery,
  useReadOrgQuery,
  useReplaceJoinCodeMutation,
  usePreviewJoinMutation,
  useJoinOrgMutation,
  useLeaveOrgMutation,
} = teamApi
