import { zodResolver } from "@hookform/resolvers/zod"
import { useForm, type UseFormReturn } from "react-hook-form"
import { z } from "zod"

import { useMe } from "@/services/hooks/useMe"
import { personName, phoneNumber } from "@core/contract/personFields"

const ownDetails = z.object({ name: personName, phone: phoneNumber })
export type OwnDetails = z.output<typeof ownDetails>

/** A field that has not been touched follows a change made on another device. */
export function useOwnDetailsForm(): UseFormReturn<OwnDetails> {
  const { user } = useMe()
  return useForm({
    resolver: zodResolver(ownDetails),
    values: { name: user.name, phone: user.phone ?? "" },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  })
}
