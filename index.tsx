import "@/config/intl"

import { registerRootComponent } from "expo"
import { preventAutoHideAsync } from "expo-splash-screen"

import { App } from "@/app"
import { createGateways } from "@/services/gateways/createGateways"
import { createRuntime } from "@/store/createRuntime"

void preventAutoHideAsync()

const runtime = createRuntime(createGateways())

registerRootComponent(() => <App runtime={runtime} />)
