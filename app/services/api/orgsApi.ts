import { orgRoutes } from "@core/contract/orgs"

import { api } from "./api"
import { mutationEndpoint, queryEndpoint } from "./endpoints"

export const orgsApi = api.injectEndpoints({
  endpoints: (build) => ({
    teamJobRoles: queryEndpoint(build, orgRoutes.listJobRoles, ["jobRoles"]),
    readOrg: queryEndpoint(build, orgRoutes.readOrg, ["org"]),
    replaceJoinCode: mutationEndpoint(build, orgRoutes.replaceJoinCode, ["org"]),
    previewJoin: mutationEndpoint(build, orgRoutes.previewJoin, []),
    joinPreview: queryEndpoint(build, orgRoutes.previewJoin, ["me"], { saved: false }),
    newOrgRule: queryEndpoint(build, orgRoutes.readNewOrgRule, ["me"], { saved: false }),
    hideOrg: mutationEndpoint(build, orgRoutes.hideOrg, ["me"]),
    joinOrg: mutationEndpoint(build, orgRoutes.join, ["me"]),
    leaveOrg: mutationEndpoint(build, orgRoutes.leave, ["me"]),
  }),
})

export const {
  useTeamJobRolesQuery,
  useReadOrgQuery,
  useReplaceJoinCodeMutation,
  usePreviewJoinMutation,
  useJoinPreviewQuery,
  useNewOrgRuleQuery,
  useHideOrgMutation,
  useJoinOrgMutation,
  useLeaveOrgMutation,
} = orgsApi
