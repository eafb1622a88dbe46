import { callRoute } from "@/services/api/client"
import { onSessionEnd } from "@/store/onSessionEnd"
import type { RootState, Service } from "@/store/types"
import { stopAll, watch } from "@/store/watch"
import { accountRoutes } from "@core/contract/account"

import { openAlert } from "./openAlert"
import { renewPush } from "./webPush"

/** Permission is asked only of someone who has joined a team, when the reason is plain. */
function wantsAlerts({ workspace: { me } }: RootState): boolean {
  return me !== null && me.user.notificationsOn && me.memberships.length > 0
}

/** An alert that the device will not display is still under the bell. */
function ignore(): void {}

/** Registers the device, displays alerts as they arrive, and opens the ones that are tapped. */
export const pushAlerts: Service = (store, { push, socket }) => {
  async function register(): Promise<void> {
    const { token: session } = store.getState().session
    if (!wantsAlerts(store.getState())) return
    const token = await push.register()
    const state = store.getState()
    if (state.session.token !== session || state.workspace.me?.user.pushTokens.includes(token)) {
      return
    }
    await store.dispatch(callRoute(accountRoutes.setPushToken, { body: { token } }))
  }

  return stopAll(
    watch(store, wantsAlerts, () => void register().catch(ignore)),
    socket.subscribe((frame) => {
      if (frame.type === "ready") {
        register().catch(ignore)
        store.dispatch(renewPush()).catch(ignore)
      }
      if (frame.type === "notification.new" && wantsAlerts(store.getState())) {
        push.show(frame.notification).catch(ignore)
      }
    }),
    push.onOpen((alert) => store.dispatch(openAlert(alert))),
    onSessionEnd(store, () => void push.clear().catch(ignore)),
  )
}
