import { EventEmitter } from "node:events"

import type { Logger } from "pino"

import { type Signal, SIGNAL_CHANNEL } from "./signals"

/** `recovered` means that the database was away, and signals may have been missed. */
export type Bus = EventEmitter<{ signal: [Signal]; recovered: [] }>

interface Listenable {
  listen(channel: string, onPayload: (payload: string) => void, onRecovered: () => void): unknown
}

export async function createBus(database: Listenable, log: Logger): Promise<Bus> {
  const bus: Bus = new EventEmitter()
  const onPayload = (payload: string): void => {
    try {
      bus.emit("signal", JSON.parse(payload) as Signal)
    } catch (error) {
      log.error({ err: error }, "a signal could not be read")
    }
  }
  await database.listen(SIGNAL_CHANNEL, onPayload, () => bus.emit("recovered"))
  return bus
}
