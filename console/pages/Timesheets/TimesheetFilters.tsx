import { type ReactElement, useEffect, useState } from "react"
import { XStack } from "tamagui"

import { Chip } from "@/components/Common/Chip"
import { useSettledText } from "@/services/hooks/useSettledText"
import { recordId } from "@core/contract/common"
import type { BookedHoursQuery } from "@core/contract/payroll"
import type { BookedHours } from "@core/contract/timesheets"
import { formatDay } from "@core/rules/time"
import { HOURS_STATES, type HoursState } from "@core/rules/timesheets"

import { Dropdown } from "../../components/Dropdown"
import { Labelled } from "../../components/Labelled"
import { type Params, useAddress } from "../../navigation/address"

const MAX_SEARCH_LENGTH = 100

const STATES: { value: HoursState | ""; label: string }[] = [
  { value: "", label: "All" },
  { value: "submitted", label: "To approve" },
  { value: "missing", label: "Missing" },
  { value: "returned", label: "Returned" },
  { value: "approved", label: "Approved" },
  { value: "didNotWork", label: "Did not work" },
  { value: "upcoming", label: "Not worked yet" },
]

export type Filters = Pick<BookedHoursQuery, "state" | "shiftId" | "userId" | "title" | "name">

/** The filters that an address holds. Anything that is not one is left out. */
export function filtersOf(params: Params): Filters {
  return {
    state: HOURS_STATES.find((state) => state === params.state),
    shiftId: recordId.safeParse(params.shiftId).data,
    userId: recordId.safeParse(params.userId).data,
    title: params.title?.slice(0, MAX_SEARCH_LENGTH) || undefined,
    name: params.name?.slice(0, MAX_SEARCH_LENGTH) || undefined,
  }
}

function SearchFilter({ label, param }: { label: string; param: "title" | "name" }): ReactElement {
  const { params, amend } = useAddress()
  const inAddress = params[param] ?? ""
  const [typed, setTyped] = useState<string>()
  const settled = useSettledText(typed ?? inAddress)
  useEffect(() => {
    if (typed === inAddress) setTyped(undefined)
    else if (typed === settled) amend({ params: { [param]: typed || undefined } })
  }, [typed, settled, inAddress, amend, param])
  return (
    <Labelled label={label}>
      {(control) => (
        <input
          {...control}
          type="search"
          placeholder="Any"
          maxLength={MAX_SEARCH_LENGTH}
          value={typed ?? inAddress}
          onChange={({ target }) => setTyped(target.value)}
        />
      )}
    </Labelled>
  )
}

/** `sample` is any row that passes the filters. It names the shift or person that a link chose. */
export function TimesheetFilters({ sample }: { sample: BookedHours | undefined }): ReactElement {
  const { params, amend } = useAddress()
  const { state = "", shiftId, userId } = filtersOf(params)
  return (
    <XStack flexWrap="wrap" alignItems="flex-end" gap="$md">
      <Dropdown
        label="Status"
        options={STATES}
        value={state}
        onChange={(value) => amend({ params: { state: value || undefined } })}
      />
      <SearchFilter label="Shift" param="title" />
      <SearchFilter label="Person" param="name" />
      {shiftId && (
        <Chip
          selected
          label={
            sample
              ? `Only ${sample.shift.title}, ${formatDay(sample.shift.date)}`
              : "Only one shift"
          }
          onPress={() => amend({ params: { shiftId: undefined } })}
        />
      )}
      {userId && (
        <Chip
          selected
          label={sample ? `Only ${sample.userName}` : "Only one person"}
          onPress={() => amend({ params: { userId: undefined } })}
        />
      )}
    </XStack>
  )
}
