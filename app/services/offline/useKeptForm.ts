import { useEffect, useState } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { type DefaultValues, useForm, type UseFormReturn } from "react-hook-form"
import type { z } from "zod"

import { asFailure } from "@/services/api/failure"
import { type StorageGateway, USER_KEY_PREFIX } from "@/services/gateways/storage"
import { useGateways } from "@/services/hooks/useGateways"
import { useMe } from "@/services/hooks/useMe"

type Texts = Record<string, string>

export function changedTexts<Values extends Texts>(
  values: Values,
  initial: Values,
): Partial<Values> {
  const changes = Object.entries(values).filter(([name, text]) => text !== initial[name])
  return Object.fromEntries(changes) as Partial<Values>
}

function keep(storage: StorageGateway, key: string, value: unknown): void {
  try {
    if (value === undefined) storage.remove(key)
    else storage.write(key, value)
  } catch {
    // The disk is full, which must not stop the typing or the sending.
  }
}

interface KeptForm<Values extends Texts, Output> {
  form: UseFormReturn<Values, unknown, Output>
  /** The values that the form opened with, before anything was typed. */
  initial: Values
  /** Whether it opened with text that was typed earlier and never sent. */
  wasKept: boolean
  /** Whether that text was sent and no answer came, so the server may already have it. */
  mayHaveBeenSent: boolean
  /**
   * Makes the form's write, and forgets the text once it succeeds. Its Idempotency-Key is kept with
   * the text, so saving again after a lost reply creates nothing twice, even after a restart.
   */
  send: <Reply>(write: (idempotencyKey: string) => Promise<Reply>) => Promise<Reply>
  /** Call once the server has the text. */
  forget: () => void
  discard: () => void
}

/** A form whose typed text stays on the device until it is sent, through back, a kill or a reload. */
export function useKeptForm<Values extends Texts, Output>(
  name: string,
  initialValues: Values,
  schema: z.ZodType<Output, Values>,
): KeptForm<Values, Output> {
  const { storage, randomId } = useGateways()
  const key = `${USER_KEY_PREFIX}${useMe().user.id}.typed.${name}`
  const [initial] = useState(initialValues)
  const [kept, setKept] = useState(() => storage.read<Partial<Values>>(key))
  const sentKey = `${key}.sent`
  const [unconfirmedKey, setUnconfirmedKey] = useState(() => storage.read<string>(sentKey))
  const form = useForm<Values, unknown, Output>({
    defaultValues: { ...initial, ...kept } as DefaultValues<Values>,
    resolver: zodResolver(schema),
  })

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const changes = changedTexts(values, initial)
          keep(storage, key, Object.keys(changes).length > 0 ? changes : undefined)
        },
      }),
    [form, initial, key, storage],
  )

  function noteUnconfirmed(idempotencyKey: string | undefined): void {
    keep(storage, sentKey, idempotencyKey)
    setUnconfirmedKey(idempotencyKey)
  }

  function forget(): void {
    storage.remove(key)
    noteUnconfirmed(undefined)
  }

  async function send<Reply>(write: (idempotencyKey: string) => Promise<Reply>): Promise<Reply> {
    const idempotencyKey = unconfirmedKey ?? randomId()
    // Stored first, because the app may be closed while the request is on its way.
    keep(storage, sentKey, idempotencyKey)
    try {
      const reply = await write(idempotencyKey)
      forget()
      return reply
    } catch (error) {
      noteUnconfirmed(asFailure(error).unconfirmed ? idempotencyKey : unconfirmedKey)
      throw error
    }
  }

  return {
    form,
    initial,
    wasKept: kept !== undefined,
    mayHaveBeenSent: unconfirmedKey !== undefined,
    send,
    forget,
    discard: () => {
      form.reset(initial)
      forget()
      setKept(undefined)
    },
  }
}
