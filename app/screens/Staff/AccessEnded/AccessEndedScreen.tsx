import { type ReactElement, useState } from "react"
import { useNavigation } from "@react-navigation/native"
import DoorOpen from "lucide-react-native/icons/door-open"
import UserX from "lucide-react-native/icons/user-x"

import { Button } from "@/components/Common/Button"
import { Page } from "@/components/Common/Page"
import { StateMessage } from "@/components/Common/StateMessage"
import { Greeting } from "@/screens/Account/Organisations/Greeting"
import { GreetingHeader } from "@/screens/Account/Organisations/GreetingHeader"
import { RemoveOrganisationSheet } from "@/screens/Account/Organisations/RemoveOrganisationSheet"
import { HoursDue } from "@/screens/Staff/Home/HoursDue"
import { useStaffHomeQuery } from "@/services/api/homeApi"
import { useMe } from "@/services/hooks/useMe"
import { useMembership } from "@/services/hooks/useMembership"
import { useAppDispatch } from "@/store/hooks"
import { organisationChosen } from "@/store/workspaceSlice"

/** Home for someone who was deactivated or has left, and may still have hours to settle. */
export function AccessEndedScreen(): ReactElement {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const { orgId, orgName, left, unsettled } = useMembership()
  const [removing, setRemoving] = useState(false)
  const elsewhere = useMe().memberships.find(({ active }) => active)
  const { currentData: home, refetch } = useStaffHomeQuery({ params: { id: orgId } })
  return (
    <Page header={<GreetingHeader />} banner={<Greeting />} onRefresh={refetch}>
      {home && <HoursDue home={home} />}
      <StateMessage
        icon={left ? DoorOpen : UserX}
        ground="sunken"
        title={left ? `You have left ${orgName}` : `${orgName} has deactivated you`}
        hint={`You have no future shifts there and will get no offers. Hours that you have worked are under Timesheets.${left ? "" : " If this is a mistake, ask a manager to reactivate you."}`}
      />
      {elsewhere ? (
        <Button
          label={`Switch to ${elsewhere.orgName}`}
          onPress={() => dispatch(organisationChosen(elsewhere.orgId))}
        />
      ) : (
        <Button
          kind="secondary"
          label="Join another organisation"
          onPress={() => navigation.navigate("Join")}
        />
      )}
      {!unsettled && (
        <Button kind="link" label="Remove this organisation" onPress={() => setRemoving(true)} />
      )}
      {removing && <RemoveOrganisationSheet onClose={() => setRemoving(false)} />}
    </Page>
  )
}
