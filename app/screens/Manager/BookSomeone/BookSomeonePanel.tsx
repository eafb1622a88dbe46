import { type ReactElement, useState } from "react"
import Users from "lucide-react-native/icons/users"

import { AppText } from "@/components/Common/AppText"
import { ChoiceChips } from "@/components/Common/ChoiceChips"
import { Notice } from "@/components/Common/Notice"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { PersonRow } from "@/components/Common/PersonRow"
import { Pill } from "@/components/Common/Pill"
import { SearchField } from "@/components/Common/SearchField"
import { QueryGate } from "@/components/Forms/QueryGate"
import { ShiftHeading } from "@/components/Shifts/ShiftHeading"
import {
  AVAILABILITY_PILLS,
  BOOKED_PILL,
  OFFER_PILLS,
  shiftPill,
} from "@/components/Shifts/statuses"
import { useCandidatePagesInfiniteQuery } from "@/services/api/shiftsApi"
import { useMinute } from "@/services/hooks/useMinute"
import { useSettledText } from "@/services/hooks/useSettledText"
import { useManagedShift } from "@/services/offline/savedWork"
import type { Candidate } from "@core/contract/offers"
import type { Shift } from "@core/contract/shifts"
import { isBooked } from "@core/rules/offers"
import { managerActions } from "@core/rules/shifts"

import { BookSheet } from "./BookSheet"

interface BookSomeonePanelProps {
  shiftId: string
  onBooked: () => void
}

function People({ shift, onBooked }: BookSomeonePanelProps & { shift: Shift }): ReactElement {
  const now = useMinute()
  const [who, setWho] = useState<"role" | "everyone">("role")
  const [typed, setTyped] = useState("")
  const [chosen, setChosen] = useState<Candidate>()
  const search = useSettledText(typed).trim() || undefined
  const query = useCandidatePagesInfiniteQuery({ params: { id: shift.id }, query: { search, who } })
  const hasRoom = managerActions(shift, now).book

  function row(person: Candidate): ReactElement {
    const { name, availability, offerStatus, inRole } = person
    const isOn = offerStatus !== null && isBooked({ status: offerStatus })
    const canBook = hasRoom && !isOn && availability !== "booked"
    return (
      <PersonRow
        name={name}
        trailing={<Pill {...(isOn ? BOOKED_PILL : AVAILABILITY_PILLS[availability])} />}
        onPress={canBook ? () => setChosen(person) : undefined}
      >
        {offerStatus && !isOn && (
          <AppText tone="quiet">Offer: {OFFER_PILLS[offerStatus].label}</AppText>
        )}
        {!inRole && <AppText tone="quiet">No {shift.jobRoleName} role</AppText>}
      </PersonRow>
    )
  }

  const dropChoice = (): void => setChosen(undefined)
  return (
    <Page scroll={false}>
      <PagedList
        query={query}
        gap={0}
        keyOf={(person) => person.userId}
        renderItem={row}
        header={
          <>
            <ShiftHeading shift={shift} now={now} pill={shiftPill(shift, now)} />
            {!hasRoom && (
              <Notice
                tone="warning"
                message={
                  shift.status === "cancelled"
                    ? "This shift has been cancelled, so nobody can be booked on it."
                    : "Every place is taken. Go back and take someone off, or edit the shift to add a place."
                }
              />
            )}
            <ChoiceChips
              label="Choose from"
              options={[
                { value: "role" as const, label: shift.jobRoleName },
                { value: "everyone" as const, label: "Everyone" },
              ]}
              value={who}
              onChange={setWho}
            />
            <SearchField label="Search by name" value={typed} onChangeText={setTyped} />
          </>
        }
        empty={{
          icon: Users,
          title: search ? "Nobody matches" : `Nobody has the role ${shift.jobRoleName}`,
          hint:
            who === "role"
              ? "They may be in the team without this role."
              : "Check the spelling. Someone new has to join the team first.",
          action:
            who === "role"
              ? { label: "Show everyone", onPress: () => setWho("everyone") }
              : undefined,
        }}
      />
      {chosen && (
        <BookSheet
          title="Book this person?"
          choice={{ shift, person: chosen }}
          onBack={dropChoice}
          onClose={dropChoice}
          onBooked={() => {
            dropChoice()
            onBooked()
          }}
        />
      )}
    </Page>
  )
}

/** Picks a member to put on a shift. It never navigates, so that the web app can use it too. */
export function BookSomeonePanel(props: BookSomeonePanelProps): ReactElement {
  return (
    <QueryGate query={useManagedShift(props.shiftId)}>
      {(shift) => <People {...props} shift={shift} />}
    </QueryGate>
  )
}
