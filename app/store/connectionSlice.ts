import { createSlice } from "@reduxjs/toolkit"

export const connectionSlice = createSlice({
  name: "connection",
  initialState: { offline: false },
  reducers: {
    connectionLost: () => ({ offline: true }),
    serverReached: () => ({ offline: false }),
  },
  selectors: { selectIsOffline: (connection) => connection.offline },
})

export const { connectionLost, serverReached } = connectionSlice.actions
export const { selectIsOffline } = connectionSlice.selectors
