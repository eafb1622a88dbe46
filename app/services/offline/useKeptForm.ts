import { useEffect, useState } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { type DefaultValues, useForm, type UseFormReturn } from "react-hook-form"
import type { z } from "zod"

import { USER_KEY_PREFIX } from "@/services/gateways/storage"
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

interface KeptForm<Values extends Texts, Output> {
  form: UseFormReturn<Values, unknown, Output>
  /** The values that the form opened with, before anything was typed. */
  initial: Values
  /** Whether it opened with text that was typed earlier and never sent. */
  wasKept: boolean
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
  const { storage } = useGateways()
  const key = `${USER_KEY_PREFIX}${useMe().user.id}.typed.${name}`
  const [initial] = useState(initialValues)
  const [kept, setKept] = useState(() => storage.read<Partial<Values>>(key))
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
          try {
            if (Object.keys(changes).length > 0) storage.write(key, changes)
            else storage.remove(key)
          } catch {
            // The disk is full, which must not stop the typing.
          }
        },
      }),
    [form, initial, key, storage],
  )

  const forget = (): void => storage.remove(key)
  return {
    form,
    initial,
    wasKept: kept !== undefined,
    forget,
    discard: () => {
      form.reset(initial)
      forget()
      setKept(undefined)
    },
  }
}
