import { combineSlices } from "@reduxjs/toolkit"

import { api } from "@/services/api/api"

import { connectionSlice } from "./connectionSlice"
import { sessionSlice } from "./sessionSlice"
import { workspaceSlice } from "./workspaceSlice"

export const reducer = combineSlices(api, connectionSlice, sessionSlice, workspaceSlice)
