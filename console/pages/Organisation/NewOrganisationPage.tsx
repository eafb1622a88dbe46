import type { ReactElement } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import Lock from "lucide-react-native/icons/lock"
import { FormProvider, useForm } from "react-hook-form"
import { YStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { Notice } from "@/components/Common/Notice"
import { QueryView } from "@/components/Common/QueryView"
import { StateMessage } from "@/components/Common/StateMessage"
import { TextField } from "@/components/Common/TextField"
import { useEditMeMutation } from "@/services/api/accountApi"
import { callRoute } from "@/services/api/client"
import { useNewOrgRuleQuery } from "@/services/api/orgsApi"
import { useMe } from "@/services/hooks/useMe"
import { useAppDispatch } from "@/store/hooks"
import { meReceived } from "@/store/workspaceSlice"
import { accountRoutes } from "@core/contract/account"
import { NEW_ORGS_CLOSED, orgFields } from "@core/contract/orgs"
import { personName } from "@core/contract/personFields"

import { FormRefusal } from "../../components/FormRefusal"
import { NEW_ORGANISATION, useAddress } from "../../navigation/address"
import { useUnsaved } from "../../navigation/unsaved"
import { useCreateOrgMutation } from "../../services/payrollApi"
import { showRefusal } from "../../services/showRefusal"
import { OrgFields } from "./OrgFields"
import { zoneOfThisComputer } from "./regions"

const fields = orgFields.extend({ ownName: personName })

function NewOrganisationForm(): ReactElement {
  const dispatch = useAppDispatch()
  const { user, memberships } = useMe()
  const { amend } = useAddress()
  const [editMe] = useEditMeMutation()
  const [createOrg] = useCreateOrgMutation()
  const form = useForm({
    resolver: zodResolver(fields),
    defaultValues: { ownName: user.name, name: "", timezone: zoneOfThisComputer(), currency: "" },
  })
  const { errors, isDirty, isSubmitting, defaultValues } = form.formState
  useUnsaved(isDirty)

  const submit = form.handleSubmit(async ({ ownName, ...body }) => {
    // Holds this page open when the new membership arrives before the reply does.
    amend({ page: NEW_ORGANISATION })
    try {
      if (ownName !== user.name) await editMe({ body: { name: ownName } }).unwrap()
      const { id } = await createOrg({ body }).unwrap()
      const { data: me } = await dispatch(callRoute(accountRoutes.readMe, {}))
      if (me) dispatch(meReceived(me))
      amend({ page: "organisation", params: { org: id } })
    } catch (error) {
      showRefusal(form, error)
    }
  })
  const submitOnce = (): void => void (isSubmitting || submit())

  return (
    <YStack gap="$lg" maxWidth={560}>
      {memberships.length === 0 && (
        <Notice
          title="This web app is for managers"
          message="If you have a join code from your manager, enter it in the app instead."
          action={{ label: "Go to the app", onPress: () => window.location.assign("/") }}
        />
      )}
      {!defaultValues?.ownName && (
        <TextField
          control={form.control}
          name="ownName"
          label="Your name"
          autoComplete="name"
          onSubmitEditing={submitOnce}
        />
      )}
      <FormProvider {...form}>
        <OrgFields onSubmit={submitOnce} />
      </FormProvider>
      <FormRefusal errors={errors} />
      <Button compact label="Create organisation" busy={isSubmitting} onPress={submitOnce} />
    </YStack>
  )
}

export function NewOrganisationPage(): ReactElement {
  const rule = useNewOrgRuleQuery({})
  return (
    <QueryView query={rule}>
      {({ allowed }) =>
        allowed ? (
          <NewOrganisationForm />
        ) : (
          <StateMessage
            icon={Lock}
            title="Ask a manager to bring you in"
            hint={NEW_ORGS_CLOSED}
            action={{ label: "Enter a join code", onPress: () => window.location.assign("/join") }}
          />
        )
      }
    </QueryView>
  )
}
