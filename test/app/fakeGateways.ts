import { randomUUID } from "node:crypto"

import { createListeners } from "@/services/gateways/listeners"

import { fakeLocation, fakeMedia } from "./fakeDevices"
import { fakeSocket } from "./fakeSocket"
import { fakeWire } from "./fakeWire"
import { localPush } from "./localPush"

export function memoryStorage() {
  const saved = new Map<string, string>()
  return {
    read: (key: string) => (saved.has(key) ? JSON.parse(saved.get(key)!) : undefined),
    write: (key: string, value: unknown) => void saved.set(key, JSON.stringify(value)),
    remove: (key: string) => void saved.delete(key),
    keys: () => [...saved.keys()],
  }
}

function switchable() {
  const listeners = createListeners<boolean>()
  let on = true
  return {
    isOn: () => on,
    onChange: listeners.add,
    set(value: boolean) {
      on = value
      listeners.emit(value)
    },
  }
}

function fakeKeychain() {
  const keychain = {
    stored: null as string | null,
    locked: false,
    read() {
      if (keychain.locked) throw new Error("The keychain is locked")
      return keychain.stored
    },
    write: (token: string) => void (keychain.stored = token),
    clear: async () => void (keychain.stored = null),
  }
  return keychain
}

/** One phone. Start the app on the same one again to see what survives being killed. */
export function fakeGateways() {
  const link = switchable()
  const foreground = switchable()
  const wire = fakeWire(link.isOn)
  const handOff = () => jest.fn(async (_text: string) => true)
  return {
    wire,
    deviceName: () => "Test phone",
    http: wire.http,
    lifecycle: { ...foreground, isActive: foreground.isOn },
    links: { open: handOff(), copy: handOff(), share: handOff() },
    location: fakeLocation(),
    media: fakeMedia(),
    network: { ...link, isOnline: link.isOn },
    push: localPush(),
    randomId: randomUUID,
    socket: fakeSocket(),
    storage: memoryStorage(),
    token: fakeKeychain(),
  }
}

export type Phone = ReturnType<typeof fakeGateways>
