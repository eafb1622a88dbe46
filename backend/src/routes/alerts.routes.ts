import { alertRoutes } from "@core/contract/alerts"

import { listAlerts } from "../services/alerts/alertList.service"
import { markAlertsRead } from "../services/alerts/alerts.service"
import { readAlertSettings, saveAlertSettings } from "../services/alerts/alertSettings.service"
import {
  endSubscription,
  publicPushKey,
  sendTestPush,
  subscribe,
} from "../services/alerts/pushSubscriptions.service"
import { unsubscribe, unsubscribePage } from "../services/alerts/unsubscribe.service"
import { type Endpoint, handle } from "./handle"

export const alertEndpoints: Endpoint[] = [
  handle(alertRoutes.listAlerts, ({ ctx, caller, query }) => listAlerts(ctx, caller.userId, query)),
  handle(alertRoutes.markAlertsRead, ({ ctx, caller, body }) =>
    markAlertsRead(ctx.db, caller.userId, body),
  ),
  handle(alertRoutes.readAlertSettings, ({ ctx, caller }) => readAlertSettings(ctx.db, caller)),
  handle(alertRoutes.editAlertSettings, async ({ ctx, caller, body }) => {
    await saveAlertSettings(ctx, caller.userId, body)
    return readAlertSettings(ctx.db, caller)
  }),
  handle(alertRoutes.readPushKey, async ({ ctx }) => ({ publicKey: await publicPushKey(ctx) })),
  handle(alertRoutes.subscribeToPush, ({ ctx, caller, body }) => subscribe(ctx, caller, body)),
  handle(alertRoutes.unsubscribeFromPush, ({ ctx, caller }) => endSubscription(ctx, caller)),
  handle(alertRoutes.sendTestPush, ({ ctx, caller }) => sendTestPush(ctx, caller)),
  handle(alertRoutes.showUnsubscribe, ({ ctx, query, res }) => {
    res.send(unsubscribePage(ctx, query.token))
  }),
  handle(alertRoutes.unsubscribeFromMail, async ({ ctx, query, res }) => {
    res.send(await unsubscribe(ctx, query.token))
  }),
]
