import { combineSlices } from "@reduxjs/toolkit"

import { api } from "@/services/api/api"

import { awaitedCodeSlice } from "./awaitedCodeSlice"
import { checkInsSlice } from "./checkInsSlice"
import { connectionSlice } from "./connectionSlice"
import { outboxSlice } from "./outboxSlice"
import { sessionSlice } from "./sessionSlice"
import { shareSlice } from "./shareSlice"
import { threadsSlice } from "./threadsSlice"
import { workspaceSlice } from "./workspaceSlice"

export const reducer = combineSlices(
  api,
  checkInsSlice,
  awaitedCodeSlice,
  connectionSlice,
  sessionSlice,
  outboxSlice,
  shareSlice,
  threadsSlice,
  workspaceSlice,
)
