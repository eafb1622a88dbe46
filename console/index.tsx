import { RouterProvider } from "react-router"

import { mountApp } from "@/config/mountApp"
import { Providers } from "@/Providers"
import { createGateways } from "@/services/gateways/createGateways"
import { createRuntime } from "@/store/createRuntime"

import { router } from "./navigation/router"
import { STYLESHEET } from "./stylesheet"

const runtime = createRuntime(createGateways())

mountApp(() => (
  <Providers runtime={runtime}>
    <style>{STYLESHEET}</style>
    <RouterProvider router={router} useTransitions={false} />
  </Providers>
))
