import { registerRootComponent } from "expo"

import { Providers } from "@/Providers"
import { createGateways } from "@/services/gateways/createGateways"
import { createRuntime } from "@/store/createRuntime"

import { ConsoleRoot } from "./layout/ConsoleRoot"
import { STYLESHEET } from "./stylesheet"

const runtime = createRuntime(createGateways())

registerRootComponent(() => (
  <Providers runtime={runtime}>
    <style>{STYLESHEET}</style>
    <ConsoleRoot />
  </Providers>
))
