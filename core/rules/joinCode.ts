import { bareCode } from "./text"

/** Leaves out every character with a look-alike: 0 O, 1 I L, 2 Z, 5 S, 8 B, V. */
export const JOIN_CODE_ALPHABET = "ACDEFGHJKMNPQRTUWXY34679"
export const JOIN_CODE_LENGTH = 8

/** Reads a typed code, or takes it from a pasted join link or the message that held one. */
export function readJoinCode(typed: string): string {
  const inLink = /\/join\/(\w+)/i.exec(typed)?.[1]
  return bareCode(inLink ?? typed).toUpperCase()
}

export function joinLink(serverUrl: string, joinCode: string): string {
  return `${serverUrl}/join/${joinCode}`
}
