import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit"

import type { Gateways } from "@/services/gateways/gateways"
import type { Stop } from "@/services/gateways/listeners"

import type { reducer } from "./reducer"

export type RootState = ReturnType<typeof reducer>
export type AppDispatch = ThunkDispatch<RootState, Gateways, UnknownAction>
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Gateways, UnknownAction>
export type AppStore = Omit<Store<RootState>, "dispatch"> & { dispatch: AppDispatch }

/** Work that runs beside the screens for as long as the app does. */
export type Service = (store: AppStore, gateways: Gateways) => Stop

export interface Runtime {
  store: AppStore
  gateways: Gateways
  stop: Stop
}
