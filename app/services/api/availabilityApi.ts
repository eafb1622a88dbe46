import { availabilityRoutes } from "@core/contract/availability"

import { api } from "./api"
import { mutationEndpoint, queryEndpoint } from "./endpoints"

export const availabilityApi = api.injectEndpoints({
  endpoints: (build) => ({
    readAvailability: queryEndpoint(build, availabilityRoutes.readAvailability, ["availability"]),
    editAvailability: mutationEndpoint(build, availabilityRoutes.editAvailability, [
      "availability",
    ]),
  }),
})

export const { useReadAvailabilityQuery, useEditAvailabilityMutation } = availabilityApi
