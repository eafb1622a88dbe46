import { saveOrForget } from "@/services/offline/saving"
import { type AwaitedCode, codeAwaited, selectAwaitedCode } from "@/store/awaitedCodeSlice"
import { selectIsOffline } from "@/store/connectionSlice"
import { selectUserId } from "@/store/sessionSlice"
import { followOtherTab } from "@/store/sessionThunks"
import type { Service } from "@/store/types"
import { stopAll, watch } from "@/store/watch"

import { settleOwedSignOuts } from "./owedSignOuts"

const AWAITED_CODE_KEY = "awaitedCode"
const RETRY_SIGN_OUTS_MS = 60_000

/** Lets an app that was killed while its user read their mail reopen on the code screen. */
export const resumeSignIn: Service = (store, { storage }) => {
  const saved = storage.read<AwaitedCode>(AWAITED_CODE_KEY)
  const isCurrent = saved && Date.now() < saved.expiresAt && !selectUserId(store.getState())
  if (isCurrent) store.dispatch(codeAwaited(saved))
  else storage.remove(AWAITED_CODE_KEY)

  return watch(store, selectAwaitedCode, (awaited) =>
    saveOrForget(storage, AWAITED_CODE_KEY, awaited),
  )
}

export const sessionUpkeep: Service = (store, gateways) => {
  const settleIf = (isWorthTrying: boolean): void => {
    if (isWorthTrying) settleOwedSignOuts(gateways)
  }
  const retry = (): void => settleIf(gateways.network.isOnline())
  const retrying = setInterval(retry, RETRY_SIGN_OUTS_MS)
  retry()
  return stopAll(
    () => clearInterval(retrying),
    gateways.lifecycle.onChange(settleIf),
    watch(store, selectIsOffline, (offline) => settleIf(!offline)),
    gateways.token.onChange?.(() => store.dispatch(followOtherTab())) ?? (() => {}),
  )
}
