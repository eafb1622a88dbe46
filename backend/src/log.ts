import { type DestinationStream, type Logger, pino } from "pino"

import { codeOf } from "./operatorError"

export type { Logger }

/** Database and mail errors carry rows and envelopes in their other fields, so only these stay. */
function describeError(error: unknown): object {
  const { name, message, stack } = Object(error) as Partial<Error>
  return { type: name, code: codeOf(error), message: message ?? String(error), stack }
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError, error: describeError },
    },
    destination,
  )
}
