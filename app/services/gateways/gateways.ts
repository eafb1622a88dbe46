import type { BrowserAppGateway } from "./browserApp"
import type { HttpGateway } from "./http"
import type { LifecycleGateway } from "./lifecycle"
import type { LinksGateway } from "./links"
import type { LocationGateway } from "./locationTypes"
import type { MediaGateway } from "./mediaTypes"
import type { NetworkGateway } from "./network"
import type { PushGateway } from "./push"
import type { SocketGateway } from "./socket"
import type { StorageGateway } from "./storage"
import type { TokenGateway } from "./token"

/** Everything that the app needs of the device. It is handed in at start-up, real or fake. */
export interface Gateways {
  /** Absent in a native build. */
  browserApp?: BrowserAppGateway
  deviceName: () => string
  http: HttpGateway
  lifecycle: LifecycleGateway
  links: LinksGateway
  location: LocationGateway
  media: MediaGateway
  network: NetworkGateway
  push: PushGateway
  randomId: () => string
  socket: SocketGateway
  storage: StorageGateway
  token: TokenGateway
}
