import type { ReactElement } from "react"
import { useNavigation } from "@react-navigation/native"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { Section } from "@/components/Common/Section"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { MoreButton } from "@/components/Shifts/MoreButton"
import { OfferButtons } from "@/components/Shifts/OfferButtons"
import { GreetingHeader } from "@/screens/Account/Organisations/GreetingHeader"
import { StaffAgenda } from "@/screens/Staff/Home/StaffAgenda"
import { useOwnOfferPagesInfiniteQuery } from "@/services/api/offersApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMembership } from "@/services/hooks/useMembership"
import { useMinute } from "@/services/hooks/useMinute"
import { useSteadyRows } from "@/services/hooks/useSteadyRows"
import { shiftDay } from "@/utils/dates"
import { rowsOf, withRows } from "@/utils/pages"
import type { OwnOffer } from "@core/contract/offers"
import { offerActions } from "@core/rules/offers"
import { hasEnded } from "@core/rules/shifts"

import { OfferCard } from "./OfferCard"
import { useNoOffersMessage } from "./useNoOffersMessage"
import { shiftName, useOfferAnswers } from "./useOfferAnswers"

export function OffersScreen(): ReactElement {
  const navigation = useNavigation()
  const offline = useIsOffline()
  const now = useMinute()
  const params = { id: useMembership().orgId }
  const [openQuery, holdOpen] = useSteadyRows(useOwnOfferPagesInfiniteQuery({ params }))
  const [declinedQuery, holdDeclined] = useSteadyRows(
    useOwnOfferPagesInfiniteQuery({ params, query: { show: "declined" } }),
  )
  const { busy, refusal, answer } = useOfferAnswers()
  const empty = useNoOffersMessage()

  const isAhead = ({ shift }: OwnOffer): boolean => !hasEnded(shift, now)
  const open = rowsOf(openQuery.currentData).filter(isAhead)
  const declined = rowsOf(declinedQuery.currentData).filter(isAhead)
  const cannotAnswer = offline && open.length + declined.length > 0

  const card = (offer: OwnOffer): ReactElement => (
    <OfferCard
      key={offer.id}
      offer={offer}
      day={shiftDay(offer.shift, now)}
      onPress={() => navigation.navigate("ShiftDetail", { shiftId: offer.shiftId })}
      buttons={
        <OfferButtons
          about={shiftName(offer.shift)}
          allowed={offerActions(offer, offer.shift, now)}
          busy={busy[offer.id]}
          disabled={offline}
          onAnswer={(kind) => {
            holdOpen()
            holdDeclined()
            answer(offer, offer.shift, kind)
          }}
        />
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
        query={withRows(openQuery, open)}
        keyOf={(offer) => offer.id}
        renderItem={card}
        header={<StaffAgenda />}
        empty={empty}
        footer={
          declined.length > 0 && (
            <YStack paddingTop="$md">
              <Section title="Changed your mind?">
                <AppText tone="quiet">You turned these down, but they are still open.</AppText>
                {declined.map(card)}
                <MoreButton query={declinedQuery} />
              </Section>
            </YStack>
          )
        }
      />
    </Page>
  )
}
