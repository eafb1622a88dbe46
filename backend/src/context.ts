import type { Logger } from "pino"

import type { Config } from "./config"
import type { Db } from "./database/client"
import type { Clock } from "./gateways/clock.gateway"
import type { FileStore } from "./gateways/files.gateway"
import type { Mailer } from "./gateways/mail.gateway"
import type { PushSender } from "./gateways/push.gateway"
import type { Bus } from "./realtime/bus"

/** Everything that one running server hands to its routes, services and jobs. */
export interface Context {
  config: Config
  db: Db
  clock: Clock
  mail: Mailer
  push: PushSender
  files: FileStore
  bus: Bus
  log: Logger
}
