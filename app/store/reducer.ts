import { combineSlices } from "@reduxjs/toolkit"

import { api } from "@/services/api/api"

import { awaitedCodeSlice } from "./awaitedCodeSlice"
import { checkInsSlice } from "./checkInsSlice"
import { closedOffersSlice } from "./closedOffersSlice"
import { connectionSlice } from "./connectionSlice"
import { draftsSlice } from "./draftsSlice"
import { outboxSlice } from "./outboxSlice"
import { sessionSlice } from "./sessionSlice"
import { shareSlice } from "./shareSlice"
import { threadsSlice } from "./threadsSlice"
import { workspaceSlice } from "./workspaceSlice"

export const reducer = combineSlices(
  api,
  checkInsSlice,
  awaitedCodeSlice,
  closedOffersSlice,
  connectionSlice,
  sessionSlice,
  draftsSlice,
  outboxSlice,
  shareSlice,
  threadsSlice,
  workspaceSlice,
)
