import type { ReactElement } from "react"
import { hide as hideSplash } from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"

import { RootNavigator } from "@/navigators/RootNavigator"
import { Providers } from "@/Providers"
import type { Runtime } from "@/store/types"

interface AppProps {
  runtime: Runtime
}

export function App({ runtime }: AppProps): ReactElement {
  return (
    <Providers runtime={runtime} onReady={hideSplash}>
      <StatusBar style="light" />
      <RootNavigator />
    </Providers>
  )
}
