import { orgRoutes } from "@core/contract/orgs"

import { api } from "./api"
import { mutationEndpoint, queryEndpoint } from "./endpoints"

export const orgsApi = api.injectEndpoints({
  endpoints: (build) => ({
    teamJobRoles: queryEndpoint(build, orgRoutes.listJobRoles, ["jobRoles"]),
    readOrg: queryEndpoint(build, orgRoutes.readOrg, ["org"]),
    replaceJoinCode: mutationEndpoint(build, orgRoutes.replaceJoinCode, ["org"]),
    previewJoin: mutationEndpoint(build, orgRoutes.previewJoin, []),
    joinOrg: mutationEndpoint(build, orgRoutes.join, ["me"]),
    leaveOrg: mutationEndpoint(build, orgRoutes.leave, ["me"]),
  }),
})

export const {
  useTeamJobRolesQuery,
  useReadOrgQuery,
  useReplaceJoinCodeMutation,
  usePreviewJoinMutation,
  useJoinOrgMutation,
  useLeaveOrgMutation,
} = orgsApi
