import { registerRootComponent } from "expo"
import { RouterProvider } from "react-router"

import { Providers } from "@/Providers"
import { createGateways } from "@/services/gateways/createGateways"
import { createRuntime } from "@/store/createRuntime"

import { router } from "./navigation/router"
import { STYLESHEET } from "./stylesheet"

const runtime = createRuntime(createGateways())

registerRootComponent(() => (
  <Providers runtime={runtime}>
    <style>{STYLESHEET}</style>
    <RouterProvider router={router} useTransitions={false} />
  </Providers>
))
