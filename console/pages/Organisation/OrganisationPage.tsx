import type { ReactElement } from "react"
import { XStack, YStack } from "tamagui"

import { Notice } from "@/components/Common/Notice"
import { QueryView } from "@/components/Common/QueryView"
import { useMembership } from "@/services/hooks/useMembership"

import { useAddress } from "../../navigation/address"
import { useOrgSettingsQuery } from "../../services/payrollApi"
import { useRatedRoles } from "../../services/useRatedRoles"
import { JoinCodeCard } from "./JoinCodeCard"
import { SettingsForm } from "./SettingsForm"

export function OrganisationPage(): ReactElement {
  const { orgId } = useMembership()
  const { go } = useAddress()
  const settings = useOrgSettingsQuery({ params: { id: orgId } })
  const roles = useRatedRoles().currentData?.items
  return (
    <QueryView query={settings}>
      {(org) => (
        <XStack flexWrap="wrap" gap="$xxl" alignItems="flex-start">
          <YStack flexGrow={3} flexShrink={1} flexBasis={400} maxWidth={560}>
            <SettingsForm org={org} />
          </YStack>
          <YStack flexGrow={2} flexShrink={1} flexBasis={320} maxWidth={420} gap="$lg">
            <JoinCodeCard org={org} />
            {roles?.length === 0 && (
              <Notice
                title="Next, add your job roles"
                message="Every shift is for one role, such as Waiter, and takes its rates from it."
                action={{
                  label: "Add job roles",
                  onPress: () => go({ page: "roles", params: { org: orgId } }),
                }}
              />
            )}
          </YStack>
        </XStack>
      )}
    </QueryView>
  )
}
