import { CODE_DIGITS } from "@core/rules/codeAttempts"
import { bareCode } from "@core/rules/text"

/**
 * The digits to show once the field has gone from `before` to `typed`. A whole code that is pasted
 * or autofilled replaces what was there. Null if there are too many digits to tell which are meant.
 */
export function digitsAfterEdit(before: string, typed: string): string | null {
  const digits = bareCode(typed).replace(/\D/g, "")
  if (digits.length <= CODE_DIGITS) return digits

  const added = [
    ...(typed.startsWith(before) ? [typed.slice(before.length)] : []),
    ...(typed.endsWith(before) ? [typed.slice(0, typed.length - before.length)] : []),
    typed,
  ]
  const runs = added.flatMap((text) => bareCode(text).match(/\d+/g) ?? [])
  return runs.find((run) => run.length === CODE_DIGITS) ?? null
}
