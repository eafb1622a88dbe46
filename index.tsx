import { preventAutoHideAsync } from "expo-splash-screen"

import { App } from "@/app"
import { mountApp } from "@/config/mountApp"
import { createGateways } from "@/services/gateways/createGateways"
import { createRuntime } from "@/store/createRuntime"

void preventAutoHideAsync()

const runtime = createRuntime(createGateways())

mountApp(() => <App runtime={runtime} />)
