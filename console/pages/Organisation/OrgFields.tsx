import { type ReactElement, useMemo } from "react"
import { useController, useFormContext } from "react-hook-form"
import type { z } from "zod"

import { TextField } from "@/components/Common/TextField"
import type { orgFields } from "@core/contract/orgs"

import { Dropdown } from "../../components/Dropdown"
import { currencyOptions, zoneOptions } from "./regions"

interface OrgFieldsProps {
  currencyFixed?: boolean
  onSubmit: () => void
}

export function OrgFields({ currencyFixed = false, onSubmit }: OrgFieldsProps): ReactElement {
  const { control } = useFormContext<z.input<typeof orgFields>>()
  const zone = useController({ control, name: "timezone" })
  const currency = useController({ control, name: "currency" })
  const zones = useMemo(() => zoneOptions(zone.field.value), [zone.field.value])
  const currencies = useMemo(() => currencyOptions(currency.field.value), [currency.field.value])
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Organisation name"
        onSubmitEditing={onSubmit}
      />
      <Dropdown
        label="Time zone"
        hint="New shifts use it. A shift keeps the date and zone that it was made with."
        error={zone.fieldState.error?.message}
        options={zones}
        value={zone.field.value}
        onChange={zone.field.onChange}
      />
      <Dropdown
        label="Currency"
        hint={
          currencyFixed
            ? "Fixed, because there are shifts priced in it."
            : "Fixed once there is a shift. Changing it converts nothing: rates keep their figures."
        }
        error={currency.fieldState.error?.message}
        disabled={currencyFixed}
        options={currencies}
        value={currency.field.value}
        onChange={currency.field.onChange}
      />
    </>
  )
}
