import { setTimeout as sleep } from "node:timers/promises"

const PATIENCE_MS = 20_000

/** Asks until the answer is truthy, and returns it. */
export async function until<T>(
  ask: () => T | Promise<T>,
  describe: () => string = () => String(ask),
  patienceMs = PATIENCE_MS,
) {
  const deadline = performance.now() + patienceMs
  for (let pause = 2; ; pause = Math.min(pause * 2, 50)) {
    const answer = await ask()
    if (answer) return answer
    if (performance.now() > deadline) throw new Error(`Gave up waiting for ${describe()}`)
    await sleep(pause)
  }
}
