import { bareCode } from "./text"

/** Leaves out every character with a look-alike: 0 O, 1 I L, 2 Z, 5 S, 8 B, V. */
export const JOIN_CODE_ALPHABET = "ACDEFGHJKMNPQRTUWXY34679"
export const JOIN_CODE_LENGTH = 8

export function readJoinCode(typed: string): string {
  return bareCode(typed).toUpperCase()
}
