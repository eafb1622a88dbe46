import { useRef, useState } from "react"

import type { Failure } from "@/services/api/failure"
import type { Attempt } from "@/services/session/awaitCode"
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
  /** The server has said that no code is live, so the way on is a new one. */
  needsNewCode: boolean
  /** When a wait that the server named ends. */
  waitEndsAt: number
  edit: (typed: string) => void
  submit: () => void
  resend: () => void
}

const ENDS_THE_CODE = ["code_locked", "code_expired", "sign_in_paused"]

export function useCodeEntry(actions: CodeActions): CodeEntryState {
  const [digits, setDigits] = useState("")
  const [busy, setBusy] = useState<Task | null>(null)
  const [result, setResult] = useState<CodeResult | null>(null)
  const [needsNewCode, setNeedsNewCode] = useState(false)
  const [waitEndsAt, setWaitEndsAt] = useState(0)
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
    if (failure?.retryAfterSeconds) setWaitEndsAt(Date.now() + failure.retryAfterSeconds * 1000)
    const isEnded = ENDS_THE_CODE.includes(failure?.code ?? "")
    const isWrong = failure?.code === "wrong_code"
    if (isEnded || isWrong || !failure) setNeedsNewCode(isEnded)
    // A code that was never judged stays, for one tap to send it again.
    if (task === "verify" && (isEnded || isWrong)) setDigits("")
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

  const state = { digits, busy, result, needsNewCode, waitEndsAt }
  return { ...state, edit, submit: () => submit(digits), resend }
}
