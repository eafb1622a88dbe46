import { useEffect } from "react"

import { createListeners } from "@/services/gateways/listeners"
import type { LocationTrouble } from "@/services/gateways/locationTypes"
import type { LocalFile, ViewfinderProps } from "@/services/gateways/mediaTypes"
import type { Point } from "@core/contract/chat"

export function localFile(name: string, mimeType: string, sizeBytes: number): LocalFile {
  return { uri: `file:///cache/${name}`, name, mimeType, sizeBytes }
}

function Viewfinder({ onReady }: ViewfinderProps) {
  useEffect(() => onReady(async () => localFile("Photo.jpg", "image/jpeg", 4_000_000)), [])
  return null
}

/** The user backs out of the pickers until a test says what they choose. */
export function fakeMedia() {
  return {
    pickPhoto: jest.fn(async (): Promise<LocalFile | null> => null),
    pickFile: jest.fn(async (): Promise<LocalFile | null> => null),
    askForCamera: jest.fn(async () => true),
    Viewfinder,
    compress: jest.fn(async ({ name }: LocalFile) =>
      localFile(`small-${name}`, "image/jpeg", 300_000),
    ),
    asForm: jest.fn(async (_file: LocalFile) => new FormData()),
    discard: jest.fn(),
    download: jest.fn(async ({ path }: { path: string }) => `file:///cache/${path}`),
    open: jest.fn(async () => {}),
    share: jest.fn(async () => {}),
    forgetDownloads: jest.fn(),
    wipe: jest.fn(),
  }
}

export function fakeLocation() {
  const listeners = new Set<(point: Point) => Promise<void>>()
  const troubles = createListeners<LocationTrouble>()
  const location = {
    following: false,
    ask: jest.fn(async () => true),
    current: jest.fn(async () => ({ lat: 51.4545, lng: -2.5879 })),
    follow: jest.fn(async () => void (location.following = true)),
    stop: async () => void (location.following = false),
    onMove(listener: (point: Point) => Promise<void>) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    /** A fix from the system. It resolves when the app could be put back to sleep. */
    move: (point: Point) => Promise.all([...listeners].map((listener) => listener(point))),
    onTrouble: troubles.add,
    trouble: troubles.emit,
    openSettings: jest.fn(),
    Map: null as unknown,
  }
  return location
}
