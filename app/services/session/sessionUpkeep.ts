import { saveOrForget } from "@/services/offline/saving"
import { type AwaitedCodes, type CodeFlow, codesRestored } from "@/store/awaitedCodeSlice"
import { selectIsOffline } from "@/store/connectionSlice"
import { selectUserId } from "@/store/sessionSlice"
import { followOtherTab } from "@/store/sessionThunks"
import type { Service } from "@/store/types"
import { stopAll, watch } from "@/store/watch"
import { CODE_LIFE_SECONDS } from "@core/rules/codeAttempts"

import { settleOwedSignOuts } from "./owedSignOuts"

const AWAITED_CODE_KEY = "awaitedCode"
const RETRY_SIGN_OUTS_MS = 60_000

/** What was saved, less whatever has run out or belongs to a session that has ended. */
function stillAwaited(saved: Partial<AwaitedCodes>, isSignedIn: boolean): AwaitedCodes {
  const flows: CodeFlow[] = ["deleteAccount", isSignedIn ? "changeEmail" : "signIn"]
  const codes: AwaitedCodes["codes"] = {}
  for (const flow of flows) {
    const awaited = saved.codes?.[flow]
    if (awaited && Date.now() < awaited.askedAt + CODE_LIFE_SECONDS * 1000) codes[flow] = awaited
  }
  return {
    codes,
    ...(codes.changeEmail && { addressChange: saved.addressChange }),
    ...(!isSignedIn && saved.invitedEmail && { invitedEmail: saved.invitedEmail }),
  }
}

/** Lets an app that was reloaded or killed while its user read their mail reopen at the code. */
export const resumeSignIn: Service = (store, { storage }) => {
  function save(state: AwaitedCodes): void {
    const isEmpty = Object.keys(state.codes).length === 0 && !state.invitedEmail
    saveOrForget(storage, AWAITED_CODE_KEY, !isEmpty && state)
  }
  const saved = storage.read<AwaitedCodes>(AWAITED_CODE_KEY)
  const stop = watch(store, (state) => state.awaitedCode, save)
  if (saved) store.dispatch(codesRestored(stillAwaited(saved, !!selectUserId(store.getState()))))
  return stop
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
