import { SOCKET_URL } from "@/config/server"

import { createBrowserApp } from "./browserApp"
import { deviceName } from "./deviceName"
import type { Gateways } from "./gateways"
import { createHttp } from "./http"
import { createLifecycle } from "./lifecycle"
import { createLinks } from "./links"
import { createLocation } from "./location"
import { createMedia } from "./media"
import { createNetwork } from "./network"
import { createPush } from "./push"
import { randomId } from "./randomId"
import { createSocket } from "./socket"
import { createStorage, type StorageGateway, USER_KEY_PREFIX } from "./storage"
import { createTokenStore } from "./token"

const PUSH_TOKEN_KEY = `${USER_KEY_PREFIX}pushToken`

function localPushToken(storage: StorageGateway): string {
  const token = storage.read<string>(PUSH_TOKEN_KEY) ?? `local:${randomId()}`
  storage.write(PUSH_TOKEN_KEY, token)
  return token
}

export function createGateways(): Gateways {
  const storage = createStorage()
  return {
    browserApp: createBrowserApp(),
    deviceName,
    http: createHttp(),
    lifecycle: createLifecycle(),
    links: createLinks(),
    location: createLocation(),
    media: createMedia(),
    network: createNetwork(),
    push: createPush(() => localPushToken(storage)),
    randomId,
    socket: createSocket(() => new WebSocket(SOCKET_URL)),
    storage,
    token: createTokenStore(),
  }
}
