import { signInRoutes as routes } from "@core/contract/signIn"

import { api } from "./api"
import { mutationEndpoint, queryEndpoint } from "./endpoints"

export const signInApi = api.injectEndpoints({
  endpoints: (build) => ({
    signInPause: queryEndpoint(build, routes.readSignInPause, ["devices"], { saved: false }),
    liftSignInPause: mutationEndpoint(build, routes.liftSignInPause, ["devices"]),
  }),
})

export const { useSignInPauseQuery, useLiftSignInPauseMutation } = signInApi
