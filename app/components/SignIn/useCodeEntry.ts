import { useRef, useState } from "react"

import type { Failure } from "@/services/api/failure"
import { type Attempt, endsTheCode } from "@/services/session/awaitCode"
import { CODE_DIGITS } from "@core/rules/codeAttempts"

import { digitsAfterEdit } from "./typedCode"

type Task = "verify" | "resend"

/** How the last action went. */
export type CodeResult =
  { kind: "resent" } | { kind: "notSixDigits" } | { kind: "failed"; task: Task; failure: Failure }

export interface CodeActions {
  verify: (code: string) => Attempt
  resend: () => Attempt
}

interface CodeEntryState {
  digits: string
  busy: Task | null
  result: CodeResult | null
  edit: (typed: string) => void
  submit: () => void
  resend: () => void
}

export function useCodeEntry(actions: CodeActions): CodeEntryState {
  const [digits, setDigits] = useState("")
  const [busy, setBusy] = useState<Task | null>(null)
  const [result, setResult] = useState<CodeResult | null>(null)
  // Autofill can change the field twice before a render, so state would not stop a second send.
  const underWay = useRef(new Set<Task>())

  async function run(task: Task, attempt: () => Attempt): Promise<void> {
    if (underWay.current.has(task)) return
    underWay.current.add(task)
    setBusy(task)
    setResult(null)
    const failure = await attempt()
    underWay.current.delete(task)
    setBusy([...underWay.current][0] ?? null)

    if (failure) setResult({ kind: "failed", task, failure })
    else if (task === "resend") setResult({ kind: "resent" })
    // A code that was never judged stays, for one tap to send it again.
    if (task === "verify" && (endsTheCode(failure) || failure?.code === "wrong_code")) setDigits("")
  }

  function submit(code: string): void {
    if (code.length < CODE_DIGITS) return setResult({ kind: "notSixDigits" })
    void run("verify", () => actions.verify(code))
  }

  function edit(typed: string): void {
    if (underWay.current.has("verify")) return
    const next = digitsAfterEdit(digits, typed)
    if (next === null) return setResult({ kind: "notSixDigits" })
    setDigits(next)
    if (next.length === CODE_DIGITS && next !== digits) submit(next)
  }

  function resend(): void {
    setDigits("")
    void run("resend", actions.resend)
  }

  return { digits, busy, result, edit, submit: () => submit(digits), resend }
}
