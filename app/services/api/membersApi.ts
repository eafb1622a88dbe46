import { memberRoutes } from "@core/contract/members"

import { api } from "./api"
import { mutationEndpoint, pagedEndpoint, queryEndpoint } from "./endpoints"

const WORK = ["members", "shifts", "offers", "bookings", "timesheets"] as const

export const membersApi = api.injectEndpoints({
  endpoints: (build) => ({
    teamPages: pagedEndpoint(build, memberRoutes.listMembers, ["members"]),
    readMember: queryEndpoint(build, memberRoutes.readMember, ["members"]),
    memberSummary: queryEndpoint(build, memberRoutes.readMemberSummary, [...WORK, "availability"]),
    memberShiftPages: pagedEndpoint(build, memberRoutes.listMemberShifts, WORK),
    editMember: mutationEndpoint(build, memberRoutes.editMember, ["members", "me"]),
    giveJobRoles: mutationEndpoint(build, memberRoutes.giveJobRoles, ["members", "me"]),
  }),
})

export const {
  useTeamPagesInfiniteQuery,
  useReadMemberQuery,
  useMemberSummaryQuery,
  useMemberShiftPagesInfiniteQuery,
  useEditMemberMutation,
  useGiveJobRolesMutation,
} = membersApi
