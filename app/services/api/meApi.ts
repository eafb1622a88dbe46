import { meRoutes } from "@core/contract/me"

import { api } from "./api"
import { mutationEndpoint, queryEndpoint } from "./endpoints"

export const meApi = api.injectEndpoints({
  endpoints: (build) => ({
    // The workspace slice keeps the copy that screens read and that is saved.
    readMe: queryEndpoint(build, meRoutes.readMe, ["me"], { saved: false }),
    editMe: mutationEndpoint(build, meRoutes.editMe, ["me"]),
  }),
})

export const { useReadMeQuery, useEditMeMutation } = meApi
