import { type ReactElement, useState } from "react"

import { Button } from "@/components/Common/Button"
import { Section } from "@/components/Common/Section"

import { HistoryEntries, type HistorySubject } from "./HistoryEntries"

/** A section for the foot of a page. It reads nothing until it is opened. */
export function HistoryList(subject: HistorySubject): ReactElement {
  const [open, setOpen] = useState(false)
  const label = open ? "Hide" : "Show"
  return (
    <Section
      title="History"
      action={
        <Button
          compact
          kind="link"
          label={label}
          accessibilityLabel={`${label} history`}
          onPress={() => setOpen(!open)}
        />
      }
    >
      {open && <HistoryEntries {...subject} />}
    </Section>
  )
}
