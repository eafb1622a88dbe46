import { ShiftDetailScreen } from "@/screens/Staff/ShiftDetail/ShiftDetailScreen"

import type { ScreenList } from "./screenList"

export type BookingParams = {
  ShiftDetail: { shiftId: string }
}

export const BOOKING_SCREENS: ScreenList<BookingParams> = {
  ShiftDetail: {
    path: "shift/:shiftId",
    title: "Shift",
    audiences: ["staff", "former"],
    component: ShiftDetailScreen,
  },
}
