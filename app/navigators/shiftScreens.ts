import { BookSomeoneScreen } from "@/screens/Manager/BookSomeone/BookSomeoneScreen"
import { SendOfferScreen } from "@/screens/Manager/SendOffer/SendOfferScreen"
import { ShiftFormScreen } from "@/screens/Manager/ShiftForm/ShiftFormScreen"
import { TrackerScreen } from "@/screens/Manager/Tracker/TrackerScreen"

import type { ScreenList } from "./screenList"

export type ShiftParams = {
  ShiftForm: { shiftId?: string } | undefined
  SendOffer: { shiftId: string }
  BookSomeone: { shiftId: string }
  Tracker: { shiftId: string }
}

export const SHIFT_SCREENS: ScreenList<ShiftParams> = {
  ShiftForm: {
    path: "shifts/edit/:shiftId?",
    title: "Shift",
    audiences: ["manager"],
    component: ShiftFormScreen,
  },
  SendOffer: {
    path: "shifts/send/:shiftId",
    title: "Send offer",
    audiences: ["manager"],
    component: SendOfferScreen,
  },
  BookSomeone: {
    path: "shifts/book/:shiftId",
    title: "Book someone",
    audiences: ["manager"],
    component: BookSomeoneScreen,
  },
  Tracker: {
    path: "shifts/:shiftId",
    title: "Offer tracker",
    audiences: ["manager"],
    component: TrackerScreen,
  },
}
