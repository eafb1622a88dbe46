import type { ReactElement } from "react"
import { Linking } from "react-native"
import { cleanup, render } from "@testing-library/react-native"
import NodeWebSocket from "ws"

import { App } from "@/app"
import { Providers } from "@/Providers"
import { createSocket } from "@/services/gateways/socket"
import { createRuntime } from "@/store/createRuntime"
import { beginSession } from "@/store/sessionThunks"

import { fakeGateways, type Phone } from "./fakeGateways"
import { standInOrigin } from "./world"

interface Options {
  /** Who is signed in. Leave it out to start from whatever the phone holds. */
  as?: { id: string; token: string }
  phone?: Phone
  /** The link that the app is opened at, such as "/team". */
  at?: string
  /** Uses the real socket client against the stand-in, in place of the scripted fake. */
  live?: boolean
}

const running = new Set<() => void>()

afterEach(() => {
  cleanup()
  running.forEach((stop) => stop())
})

function liveSocket() {
  const url = `${standInOrigin().replace("http", "ws")}/api/socket`
  return createSocket(() => new NodeWebSocket(url).on("error", () => {}) as never)
}

/** The store and its services, with no screens. */
export function startRuntime({ as, phone = fakeGateways(), live }: Options = {}) {
  const runtime = createRuntime({ ...phone, socket: live ? liveSocket() : phone.socket } as never)
  const stop = () => {
    if (running.delete(stop)) runtime.stop()
  }
  running.add(stop)
  if (as) runtime.store.dispatch(beginSession({ token: as.token, userId: as.id }))
  return { ...runtime, phone, stop }
}

export function renderApp(options: Options = {}) {
  const link = options.at ? `shifttimesheet://${options.at.replace(/^\//, "")}` : null
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(link)
  const runtime = startRuntime(options)
  // `ready` makes open screens read again. Left for later, that read would race with a test that
  // changes the server behind the screen.
  runtime.phone.socket.reconnect()
  const view = render(<App runtime={runtime} />)
  return {
    store: runtime.store,
    phone: runtime.phone,
    /** Ends the app, leaving the phone as it is. */
    kill() {
      view.unmount()
      runtime.stop()
    },
  }
}

/** One component, with the theme and the store around it. */
export function renderPart(part: ReactElement, options: Options = {}) {
  const runtime = startRuntime(options)
  render(<Providers runtime={runtime}>{part}</Providers>)
  return { store: runtime.store, phone: runtime.phone }
}
