import { accountRoutes } from "@core/contract/account"

import { api } from "./api"
import { mutationEndpoint, pagedEndpoint, queryEndpoint } from "./endpoints"

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    // The workspace slice keeps the copy that screens read and that is saved.
    readMe: queryEndpoint(build, accountRoutes.readMe, ["me"], { saved: false }),
    editMe: mutationEndpoint(build, accountRoutes.editMe, ["me"]),
    devicePages: pagedEndpoint(build, accountRoutes.listDevices, ["devices"]),
    signOutDevice: mutationEndpoint(build, accountRoutes.signOutDevice, ["devices"]),
    signOutOtherDevices: mutationEndpoint(build, accountRoutes.signOutOtherDevices, ["devices"]),
    previewDeletion: queryEndpoint(
      build,
      accountRoutes.previewDeletion,
      ["me", "members", "bookings", "timesheets"],
      { saved: false },
    ),
  }),
})

export const {
  useReadMeQuery,
  useEditMeMutation,
  useDevicePagesInfiniteQuery,
  useSignOutDeviceMutation,
  useSignOutOtherDevicesMutation,
  usePreviewDeletionQuery,
} = accountApi
