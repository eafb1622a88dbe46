import { isIPv6 } from "node:net"

import type { Request } from "express"

/** The client's address as a limit's key. One IPv6 subscriber holds a whole /64. */
export function addressOf({ ip = "" }: Pick<Request, "ip">): string {
  if (!isIPv6(ip) || ip.includes(".")) return ip.slice(0, 64)
  const [head = [], tail = []] = ip.split("::").map((half) => half.split(":").filter(Boolean))
  const zeros = Array<string>(8 - head.length - tail.length).fill("0")
  return [...head, ...zeros, ...tail].slice(0, 4).join(":")
}
