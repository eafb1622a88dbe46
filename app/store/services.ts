import { liveShare } from "@/services/chat/liveShare"
import { sender } from "@/services/chat/sender"
import { threadUpdates } from "@/services/chat/threads"
import { liveUpdates } from "@/services/live/liveUpdates"
import { newReleases } from "@/services/live/newReleases"
import { pushAlerts } from "@/services/live/pushAlerts"
import { offlineCache } from "@/services/offline/cache"
import { checkInQueue } from "@/services/offline/checkInQueue"
import { savedChats } from "@/services/offline/savedChats"
import { savedClockError } from "@/services/offline/savedClockError"
import { savedTimeZones } from "@/services/offline/savedTimeZones"
import { resumeSignIn, sessionUpkeep } from "@/services/session/sessionUpkeep"

import type { Service } from "./types"

/** Started in this order, once the session is restored. The cache comes first. */
export const SERVICES: Service[] = [
  offlineCache,
  savedTimeZones,
  savedClockError,
  resumeSignIn,
  sessionUpkeep,
  threadUpdates,
  liveUpdates,
  checkInQueue,
  pushAlerts,
  savedChats,
  sender,
  liveShare,
  newReleases,
]
