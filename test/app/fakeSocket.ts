import { createListeners } from "@/services/gateways/listeners"
import type { SocketDrop } from "@/services/gateways/socket"

/** A socket that replays what a test scripts, and records what the app sends. */
export function fakeSocket() {
  const frames = createListeners<any>()
  const drops = createListeners<SocketDrop>()
  let ready = false
  const socket = {
    token: null as string | null,
    sent: [] as any[],
    /** Frames that are replayed after each `ready`. */
    script: [] as any[],
    /** Set it to answer the app's frames with frames of the server's. */
    answer: (_frame: any): any[] => [],

    emit: (...replayed: any[]) => replayed.forEach(frames.emit),
    drop(drop: SocketDrop = {}) {
      ready = false
      drops.emit(drop)
    },
    reconnect() {
      if (!socket.token) return
      ready = true
      socket.emit({ type: "ready" }, ...socket.script)
    },

    connectAs(token: string | null) {
      if (token === socket.token && ready) return
      socket.token = token
      ready = false
      setTimeout(() => ready || socket.reconnect())
    },
    isReady: () => ready,
    send(frame: any) {
      if (!ready) return false
      socket.sent.push(frame)
      setTimeout(() => socket.emit(...socket.answer(frame)))
      return true
    },
    subscribe: frames.add,
    onDrop: drops.add,
  }
  return socket
}
