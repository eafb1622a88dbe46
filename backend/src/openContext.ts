import type { Config } from "./config"
import type { Context } from "./context"
import type { Database } from "./database/database"
import { type Clock, systemClock } from "./gateways/clock.gateway"
import { createFileStore } from "./gateways/files.gateway"
import { createMailer, type Mailer } from "./gateways/mail.gateway"
import { createPushSender, type PushSender } from "./gateways/push.gateway"
import { createLog, type Logger } from "./log"
import { createBus } from "./realtime/bus"

export interface Gateways {
  clock?: Clock
  mail?: Mailer
  push?: PushSender
  log?: Logger
}

/** Gathers what services need. The caller closes `mail`, `push` and the database. */
export async function openContext(
  config: Config,
  database: Database,
  {
    clock = systemClock,
    log = createLog(config.logLevel),
    mail = createMailer(config),
    push = createPushSender(config),
  }: Gateways = {},
): Promise<Context> {
  const bus = await createBus(database, log)
  return { config, db: database.db, clock, mail, push, files: createFileStore(config), bus, log }
}
