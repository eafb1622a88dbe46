import { connect, type Socket } from "node:net"
import { createInterface } from "node:readline"

import { OperatorError, reasonOf } from "../operatorError"
import type { DumpPart, DumpReader, Engine } from "./engine"

// A command that backs up a running server asks it for the rows, over the folder's lock socket.
// Borrowing the connection in its place would stop every request until the last row was read.

/** PostgreSQL's own greeting starts with a zero byte. */
export const DUMP_REQUEST = "D"
/** A command that was suspended must not keep the copies for ever. */
const SILENCE_MS = 120_000

type Line = DumpPart | { kind: "end" } | { kind: "failed"; reason: string }

export async function serveDump(engine: Pick<Engine, "dump">, visitor: Socket): Promise<void> {
  const send = (line: Line): Promise<void> =>
    new Promise((resolve, reject) => {
      visitor.write(`${JSON.stringify(line)}\n`, (error) => (error ? reject(error) : resolve()))
    })
  visitor.setTimeout(SILENCE_MS, () => visitor.destroy()).resume()
  await engine.dump(send).then(
    () => send({ kind: "end" }),
    (error: unknown) => send({ kind: "failed", reason: reasonOf(error) }),
  )
}

export async function requestDump(socketPath: string, read: DumpReader): Promise<void> {
  const owner = connect(socketPath)
  owner.write(DUMP_REQUEST)
  let reason = "it stopped before the end"
  try {
    for await (const text of createInterface({ input: owner })) {
      const line = JSON.parse(text) as Line
      if (line.kind === "end") return
      if (line.kind === "failed") reason = line.reason
      else await read(line)
    }
  } catch (error) {
    // A line that was cut short means the same as no last line.
    if (!(error instanceof SyntaxError)) throw error
  } finally {
    owner.destroy()
  }
  throw new OperatorError(`The running server could not give its rows: ${reason}.`)
}
