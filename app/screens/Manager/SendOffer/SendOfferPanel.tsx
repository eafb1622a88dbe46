import { type ReactElement, useState } from "react"
import Send from "lucide-react-native/icons/send"
import Users from "lucide-react-native/icons/users"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { ChoiceChips } from "@/components/Common/ChoiceChips"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { SearchField } from "@/components/Common/SearchField"
import { showToast } from "@/components/Common/Toasts"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { QueryGate } from "@/components/Forms/QueryGate"
import { ShiftHeading } from "@/components/Shifts/ShiftHeading"
import { asFailure } from "@/services/api/failure"
import { useCandidatePagesInfiniteQuery, useSendOffersMutation } from "@/services/api/shiftsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useJustOpened } from "@/services/hooks/useJustOpened"
import { useMinute } from "@/services/hooks/useMinute"
import { useSettledText } from "@/services/hooks/useSettledText"
import { useManagedShift } from "@/services/offline/savedWork"
import { toggled } from "@/utils/toggled"
import type { Shift } from "@core/contract/shifts"
import { counted } from "@core/rules/text"

import { CandidateRow } from "./CandidateRow"

const AUDIENCES = [
  { value: false, label: "All in role" },
  { value: true, label: "Shortlist" },
]

interface SendOfferPanelProps {
  shiftId: string
  onSent: () => void
}

function Recipients({ shift, onSent }: SendOfferPanelProps & { shift: Shift }): ReactElement {
  const offline = useIsOffline()
  const now = useMinute()
  // Send offer lies where the form's Save was, and cannot be undone.
  const justOpened = useJustOpened()
  const [isShortlist, setIsShortlist] = useState(false)
  const [picked, setPicked] = useState<string[]>([])
  const [typed, setTyped] = useState("")
  const settled = useSettledText(typed).trim()
  const search = isShortlist && settled ? settled : undefined
  const params = { id: shift.id }
  const query = useCandidatePagesInfiniteQuery({ params, query: { search } })
  const [sendOffers, sending] = useSendOffersMutation()
  const total = query.data?.pages[0]?.total

  async function send(): Promise<void> {
    const { data, error } = await sendOffers({
      params,
      body: isShortlist ? { userIds: picked } : {},
    })
    if (!data) {
      // They may have left the list, where they could be unticked.
      const refused = asFailure(error).details?.userIds ?? []
      setPicked((ids) => ids.filter((id) => !refused.includes(id)))
      return
    }
    if (data.sent === 0) showToast("They have all had this offer already", "info")
    else showToast(`Offer sent to ${counted(data.sent, "person", "people")}`)
    onSent()
  }

  function audience(): string {
    if (isShortlist) return `${picked.length} picked for ${counted(shift.placesLeft, "place")}`
    if (shift.status !== "draft") return `Everyone in ${shift.jobRoleName} who has not had it`
    if (total === undefined) return `Everyone in ${shift.jobRoleName}`
    return `${counted(total, "person", "people")} in ${shift.jobRoleName}, for ${counted(shift.places, "place")}`
  }

  return (
    <Page
      scroll={false}
      footer={
        <>
          <FailureNotice error={sending.error} onDismiss={sending.reset} />
          <AppText textAlign="center">{audience()}</AppText>
          <Button
            icon={Send}
            label="Send offer"
            busy={sending.isLoading}
            disabled={offline || justOpened || (isShortlist ? picked.length === 0 : total === 0)}
            onPress={() => void send()}
          />
          <OfflineNote to="send" />
        </>
      }
    >
      <PagedList
        query={query}
        gap={0}
        keyOf={(candidate) => candidate.userId}
        header={
          <>
            <ShiftHeading shift={shift} now={now} />
            <ChoiceChips
              label="Send to"
              options={AUDIENCES}
              value={isShortlist}
              onChange={setIsShortlist}
            />
            {isShortlist && (
              <SearchField label="Search by name" value={typed} onChangeText={setTyped} />
            )}
          </>
        }
        renderItem={(candidate) => {
          const tick = {
            checked: picked.includes(candidate.userId),
            onChange: (): void => setPicked(toggled(picked, candidate.userId)),
          }
          return <CandidateRow candidate={candidate} tick={isShortlist ? tick : undefined} />
        }}
        empty={{
          icon: Users,
          title: search ? "Nobody matches" : `Nobody has the role ${shift.jobRoleName}`,
          hint: search
            ? "Check the spelling, or clear the search."
            : "Give it to people under Team. This shift is saved until then.",
        }}
      />
    </Page>
  )
}

/** Offers a shift to a role or a shortlist. It never navigates, so that the web app can use it too. */
export function SendOfferPanel(props: SendOfferPanelProps): ReactElement {
  return (
    <QueryGate query={useManagedShift(props.shiftId)}>
      {(shift) => <Recipients {...props} shift={shift} />}
    </QueryGate>
  )
}
