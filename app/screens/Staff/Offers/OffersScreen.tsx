import { type ReactElement, useMemo } from "react"
import { useNavigation } from "@react-navigation/native"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { ClockWarning } from "@/components/Common/ClockWarning"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { RowOutcome } from "@/components/Common/RowOutcome"
import { Section } from "@/components/Common/Section"
import { StateMessage } from "@/components/Common/StateMessage"
import { TapGuard } from "@/components/Common/TapGuard"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { MoreButton } from "@/components/Shifts/MoreButton"
import { OfferButtons } from "@/components/Shifts/OfferButtons"
import { PushPrompt } from "@/screens/Account/Alerts/PushPrompt"
import { Greeting } from "@/screens/Account/Organisations/Greeting"
import { GreetingHeader } from "@/screens/Account/Organisations/GreetingHeader"
import { StaffAgenda } from "@/screens/Staff/Home/StaffAgenda"
import { useOfferPagesInfiniteQuery } from "@/services/api/offersApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMe } from "@/services/hooks/useMe"
import { useMinute } from "@/services/hooks/useMinute"
import { useRowsInPlace } from "@/services/hooks/useRowsInPlace"
import { shiftDay } from "@/utils/dates"
import { rowsOf, withRows } from "@/utils/pages"
import type { OwnOffer } from "@core/contract/offers"
import { offerActions } from "@core/rules/offers"
import { hasEnded } from "@core/rules/shifts"

import { ClosedOfferOutcome } from "./ClosedOfferOutcome"
import { OfferCard } from "./OfferCard"
import { useNoOffersMessage } from "./useNoOffersMessage"
import { shiftName, useOfferAnswers } from "./useOfferAnswers"

function useOffersAhead(
  pages: { pages: { items: OwnOffer[] }[] } | undefined,
  now: number,
): OwnOffer[] {
  return useMemo(() => rowsOf(pages).filter(({ shift }) => !hasEnded(shift, now)), [pages, now])
}

/** The offers from all of a person's organisations, soonest first. */
export function OffersScreen(): ReactElement {
  const navigation = useNavigation()
  const offline = useIsOffline()
  const now = useMinute()
  const namesOrganisation = useMe().memberships.length > 1
  const openQuery = useOfferPagesInfiniteQuery({})
  const declinedQuery = useOfferPagesInfiniteQuery({ query: { show: "declined" } })
  const stillOpen = useOffersAhead(openQuery.currentData, now)
  const open = useRowsInPlace(stillOpen, openQuery.hasNextPage)
  const declined = useRowsInPlace(
    useOffersAhead(declinedQuery.currentData, now),
    declinedQuery.hasNextPage,
  )
  const { busy, refusal, answer, outcomeOf } = useOfferAnswers((offerId) => {
    open.release(offerId)
    declined.release(offerId)
  })
  const empty = useNoOffersMessage()
  const cannotAnswer = offline && stillOpen.length + declined.rows.length > 0

  function footerOf(offer: OwnOffer, hasLeft: boolean): ReactElement {
    const outcome = outcomeOf(offer, offer.shift)
    if (outcome) return <RowOutcome done text={outcome} />
    if (hasLeft && !busy[offer.id]) return <ClosedOfferOutcome offer={offer} now={now} />
    return (
      <OfferButtons
        about={shiftName(offer.shift)}
        allowed={offerActions(offer, offer.shift, now)}
        busy={busy[offer.id]}
        disabled={offline}
        onAnswer={(kind) => answer(offer, offer.shift, kind)}
      />
    )
  }

  const card = (offer: OwnOffer, hasLeft: boolean): ReactElement => (
    <OfferCard
      key={offer.id}
      offer={offer}
      day={shiftDay(offer.shift, now)}
      hasLeft={hasLeft}
      namesOrganisation={namesOrganisation}
      onPress={() => navigation.navigate("ShiftDetail", { shiftId: offer.shiftId })}
      footer={
        <TapGuard content={`${offer.status} ${offer.shift.version}`}>
          {footerOf(offer, hasLeft)}
        </TapGuard>
      }
    />
  )

  return (
    <Page
      scroll={false}
      header={<GreetingHeader />}
      footer={refusal ?? (cannotAnswer && <OfflineNote to="answer offers" />)}
    >
      <PagedList
        firstRows={3}
        query={withRows(openQuery, open.rows)}
        keyOf={(offer) => offer.id}
        renderItem={(offer) => card(offer, open.hasLeft(offer.id))}
        banner={<Greeting />}
        header={
          <>
            <ClockWarning />
            <StaffAgenda />
          </>
        }
        empty={empty}
        footer={
          <TapGuard content={[...open.rows, ...declined.rows].map(({ id }) => id).join()}>
            {stillOpen.length === 0 && open.rows.length > 0 && <StateMessage {...empty} />}
            <PushPrompt />
            {declined.rows.length > 0 && (
              <YStack paddingTop="$md">
                <Section title="Changed your mind?">
                  <AppText tone="quiet">You turned these down, but they are still open.</AppText>
                  {declined.rows.map((offer) => card(offer, declined.hasLeft(offer.id)))}
                  <MoreButton query={declinedQuery} />
                </Section>
              </YStack>
            )}
          </TapGuard>
        }
      />
    </Page>
  )
}
