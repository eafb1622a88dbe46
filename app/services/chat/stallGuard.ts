import { REQUEST_TIMEOUT_MS } from "@/config/server"

export interface StallGuard {
  signal: AbortSignal
  onProgress: () => void
}

/** Runs a transfer that may take any time, and aborts it once it makes no progress for 15 s. */
export async function guardAgainstStall<Result>(
  transfer: (guard: StallGuard) => Promise<Result>,
  controller = new AbortController(),
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined
  let finished = false
  function onProgress(): void {
    clearTimeout(timer)
    if (!finished) timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
  }
  onProgress()
  try {
    return await transfer({ signal: controller.signal, onProgress })
  } finally {
    finished = true
    clearTimeout(timer)
  }
}
