import { liveUpdates } from "@/services/live/liveUpdates"
import { pushAlerts } from "@/services/live/pushAlerts"
import { offlineCache } from "@/services/offline/cache"

import type { Service } from "./types"

/** Started in this order, once the session is restored. The cache comes first. */
export const SERVICES: Service[] = [offlineCache, liveUpdates, pushAlerts]
