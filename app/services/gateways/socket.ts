import { CLOSE_SIGNED_OUT, type ClientFrame, type ServerFrame } from "@core/contract/socket"

import { createListeners, type Stop } from "./listeners"

export interface SocketDrop {
  /** The server says that this token is dead. There is no reconnecting. */
  deadToken?: string
}

export interface SocketGateway {
  /** Stays connected as this token, retrying at once if it was waiting to. Null disconnects. */
  connectAs(token: string | null): void
  isReady(): boolean
  /** False when the frame could not be sent. Nothing is queued. */
  send(frame: ClientFrame): boolean
  /** Every server frame. `ready` marks each connection, and says whether it resumed the last. */
  subscribe(listener: (frame: ServerFrame) => void): Stop
  onDrop(listener: (drop: SocketDrop) => void): Stop
}

const FIRST_RETRY_MS = 500
const LONGEST_RETRY_MS = 20_000
const QUIET_BEFORE_PING_MS = 25_000
const ANSWER_WITHIN_MS = 10_000

export function createSocket(open: () => WebSocket): SocketGateway {
  const frames = createListeners<ServerFrame>()
  const drops = createListeners<SocketDrop>()
  let token: string | null = null
  let socket: WebSocket | undefined
  let ready = false
  let failures = 0
  /** Where the last connection had got to, from which the next with the same token resumes. */
  let synced: { token: string | null; cursor: string } | undefined
  let timer: ReturnType<typeof setTimeout> | undefined

  function after(ms: number, action: () => void): void {
    clearTimeout(timer)
    timer = setTimeout(action, ms)
  }

  function disconnect(): void {
    clearTimeout(timer)
    ready = false
    if (!socket) return
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
    socket = undefined
  }

  function dropped(code?: number): void {
    disconnect()
    if (code === CLOSE_SIGNED_OUT && token) {
      const deadToken = token
      token = null
      drops.emit({ deadToken })
      return
    }
    // The jitter keeps a whole workforce from returning in the same instant after a restart.
    const wait = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++)
    after(wait * (0.5 + Math.random() / 2), connect)
    drops.emit({})
  }

  /** A link can die without closing, so silence is probed. */
  function watchForSilence(): void {
    after(QUIET_BEFORE_PING_MS, () => {
      socket?.send(JSON.stringify({ type: "ping" }))
      after(ANSWER_WITHIN_MS, dropped)
    })
  }

  function connect(): void {
    const opened = open()
    socket = opened
    after(ANSWER_WITHIN_MS, dropped)
    const since = synced?.token === token ? synced.cursor : null
    opened.onopen = () => opened.send(JSON.stringify({ type: "hello", token, since }))
    opened.onclose = ({ code }) => dropped(code)
    opened.onmessage = ({ data }) => {
      const frame = JSON.parse(data as string) as ServerFrame
      if (frame.type === "ready") {
        ready = true
        failures = 0
      }
      if (frame.type === "synced") synced = { token, cursor: frame.cursor }
      if (ready) watchForSilence()
      frames.emit(frame)
    }
  }

  return {
    connectAs: (next) => {
      if (next === token && socket) return
      disconnect()
      token = next
      failures = 0
      if (token) connect()
    },
    isReady: () => ready,
    send: (frame) => {
      if (ready) socket?.send(JSON.stringify(frame))
      return ready
    },
    subscribe: frames.add,
    onDrop: drops.add,
  }
}
