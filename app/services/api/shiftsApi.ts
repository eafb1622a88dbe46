import { bookingRoutes } from "@core/contract/bookings"
import { offerRoutes } from "@core/contract/offers"
import { shiftRoutes } from "@core/contract/shifts"

import { api } from "./api"
import { mutationEndpoint, pagedEndpoint, queryEndpoint } from "./endpoints"

const WORK = ["shifts", "offers", "bookings"] as const
const PEOPLE = ["offers", "bookings", "members", "availability"] as const

/** A manager's side of a shift. */
export const shiftsApi = api.injectEndpoints({
  endpoints: (build) => ({
    shiftPages: pagedEndpoint(build, shiftRoutes.listShifts, ["shifts"]),
    readShift: queryEndpoint(build, shiftRoutes.readShift, ["shifts"]),
    suggestions: queryEndpoint(build, shiftRoutes.listSuggestions, []),
    copyShifts: mutationEndpoint(build, shiftRoutes.copyShifts, ["shifts"]),
    sendDrafts: mutationEndpoint(build, shiftRoutes.sendDrafts, WORK),
    deleteDrafts: mutationEndpoint(build, shiftRoutes.deleteDrafts, ["shifts"]),
    bookSomeone: mutationEndpoint(build, bookingRoutes.bookSomeone, WORK),
    createShift: mutationEndpoint(build, shiftRoutes.createShift, ["shifts"]),
    editShift: mutationEndpoint(build, shiftRoutes.editShift, [...WORK, "timesheets"]),
    cancelShift: mutationEndpoint(build, shiftRoutes.cancelShift, WORK),
    confirmTeam: mutationEndpoint(build, shiftRoutes.confirmTeam, WORK),
    takeOffShift: mutationEndpoint(build, shiftRoutes.takeOffShift, WORK),
    candidatePages: pagedEndpoint(build, offerRoutes.listCandidates, [...PEOPLE, "shifts"]),
    sendOffers: mutationEndpoint(build, offerRoutes.sendOffers, WORK),
    recipientPages: pagedEndpoint(build, offerRoutes.trackOffers, [...PEOPLE, "timesheets"]),
  }),
})

export const {
  useShiftPagesInfiniteQuery,
  useReadShiftQuery,
  useSuggestionsQuery,
  useCopyShiftsMutation,
  useSendDraftsMutation,
  useDeleteDraftsMutation,
  useBookSomeoneMutation,
  useCreateShiftMutation,
  useEditShiftMutation,
  useCancelShiftMutation,
  useConfirmTeamMutation,
  useTakeOffShiftMutation,
  useCandidatePagesInfiniteQuery,
  useSendOffersMutation,
  useRecipientPagesInfiniteQuery,
} = shiftsApi
