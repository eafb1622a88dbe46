import { type ReactElement, type ReactNode, useCallback, useEffect } from "react"
import { Dimensions } from "react-native"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"
import { Provider } from "react-redux"
import { TamaguiProvider } from "tamagui"

import { ErrorBoundary } from "@/components/Common/ErrorBoundary"
import { KeyboardRoot } from "@/components/Common/keyboard"
import { OfflineContext, RefreshAllContext } from "@/components/Common/PageChrome"
import { ToastDock } from "@/components/Common/Toasts"
import { useFontsSettled } from "@/config/fonts"
import { useReadMeQuery } from "@/services/api/accountApi"
import { api } from "@/services/api/api"
import { GatewaysContext } from "@/services/hooks/useGateways"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { selectUserId } from "@/store/sessionSlice"
import type { Runtime } from "@/store/types"
import { tamaguiConfig } from "@/tamagui.config"
import { TOPICS } from "@core/contract/socket"

/** A browser reports none until it has drawn, and without any the first frame would be empty. */
const FIRST_METRICS = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, ...Dimensions.get("window") },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
}

/** Holds the one subscription that keeps the profile and memberships current. */
function KeepMeCurrent(): null {
  useReadMeQuery({})
  return null
}

interface SessionScopeProps {
  children: ReactNode
}

function SessionScope({ children }: SessionScopeProps): ReactElement {
  const userId = useAppSelector(selectUserId)
  const dispatch = useAppDispatch()
  const refreshAll = useCallback(
    () => void dispatch(api.util.invalidateTags([...TOPICS])),
    [dispatch],
  )
  return (
    <OfflineContext value={useIsOffline()}>
      {userId !== null && <KeepMeCurrent key={userId} />}
      <RefreshAllContext value={refreshAll}>{children}</RefreshAllContext>
    </OfflineContext>
  )
}

interface ProvidersProps {
  runtime: Runtime
  /** Called once there is something to show. */
  onReady?: () => void
  children: ReactNode
}

/** The providers that the phone app and the web app share. */
export function Providers({ runtime, onReady, children }: ProvidersProps): ReactElement | null {
  const ready = useFontsSettled()
  useEffect(() => {
    if (ready) onReady?.()
  }, [ready, onReady])
  if (!ready) return null

  return (
    <Provider store={runtime.store}>
      <GatewaysContext value={runtime.gateways}>
        <SafeAreaProvider initialMetrics={FIRST_METRICS}>
          <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
            <KeyboardRoot>
              <ErrorBoundary onReset={() => runtime.store.dispatch(api.util.resetApiState())}>
                <SessionScope>{children}</SessionScope>
              </ErrorBoundary>
              <ToastDock fallback />
            </KeyboardRoot>
          </TamaguiProvider>
        </SafeAreaProvider>
      </GatewaysContext>
    </Provider>
  )
}
