// The stand-in API is the real routes on an in-memory database. They cannot load under a phone's
// Jest preset, so they run in this process, and tests call the backend's own test world remotely.
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import { text } from "node:stream/consumers"

import { startWorld } from "../../../backend/src/tests/support/world"

const worlds = new Map<string, any>()
const functions: ((...args: any[]) => unknown)[] = []

async function answer({ world, path, fn, args }: any) {
  if (fn !== undefined) return functions[fn]!(...args)
  if (path[0] === "start") {
    worlds.set(world, await startWorld(args[0]))
    return worlds.get(world).url
  }
  const owner = path.slice(0, -1).reduce((part: any, key: string) => part[key], worlds.get(world))
  if (path[0] === "close") worlds.delete(world)
  return owner[path.at(-1)](...args)
}

function withHandles(_: string, value: any) {
  return typeof value === "function" ? { remoteFunction: functions.push(value) - 1 } : value
}

function withFunctions(_: string, value: any) {
  return value?.remoteFunction === undefined ? value : functions[value.remoteFunction]
}

const server = createServer(async (request, response) => {
  try {
    const value = await answer(JSON.parse(await text(request), withFunctions))
    response.end(JSON.stringify({ value }, withHandles))
  } catch (error) {
    response.end(JSON.stringify({ error: String(error) }))
  }
})

server.listen(0, "127.0.0.1", () => {
  process.send!(`http://127.0.0.1:${(server.address() as AddressInfo).port}`)
})

process.on("disconnect", async () => {
  await Promise.allSettled([...worlds.values()].map((world) => world.close()))
  process.exit()
})
