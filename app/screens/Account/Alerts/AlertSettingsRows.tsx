import { type ReactElement, useState } from "react"
import Bell from "lucide-react-native/icons/bell"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import Inbox from "lucide-react-native/icons/inbox"
import Mail from "lucide-react-native/icons/mail"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Users from "lucide-react-native/icons/users"

import { FailureNotice } from "@/components/Common/FailureNotice"
import type { IconShape } from "@/components/Common/Icon"
import { RowGroup } from "@/components/Common/RowGroup"
import { Section } from "@/components/Common/Section"
import { SwitchRow } from "@/components/Common/SwitchRow"
import { useEditMeMutation } from "@/services/api/accountApi"
import {
  alertsApi,
  useAlertSettingsQuery,
  useEditAlertSettingsMutation,
} from "@/services/api/alertsApi"
import { useMe } from "@/services/hooks/useMe"
import { useAppDispatch } from "@/store/hooks"
import type { AlertSwitches } from "@core/contract/alerts"
import { can } from "@core/rules/permissions"

import { DeviceAlerts } from "./DeviceAlerts"

type SwitchName = keyof AlertSwitches

const SWITCHES: { name: SwitchName; icon: IconShape; label: string; hint?: string }[] = [
  { name: "offers", icon: Inbox, label: "Offers" },
  { name: "shifts", icon: CalendarClock, label: "My shifts and hours" },
  { name: "messages", icon: MessageCircle, label: "Messages" },
  {
    name: "team",
    icon: Users,
    label: "Team activity",
    hint: "Replies, dropped shifts, hours and newcomers",
  },
  { name: "email", icon: Mail, label: "Alerts by email", hint: "For those that you have not seen" },
]

/** Profile's section on alerts. What is switched off is still listed under the bell. */
export function AlertSettingsRows(): ReactElement {
  const dispatch = useAppDispatch()
  const { user, memberships } = useMe()
  const { data: settings, error: loadError, refetch } = useAlertSettingsQuery({})
  const [saveAll, savingAll] = useEditMeMutation()
  const [saveOne] = useEditAlertSettingsMutation()
  const [saving, setSaving] = useState<Partial<AlertSwitches>>({})
  const [failure, setFailure] = useState<unknown>()
  const allOn =
    (savingAll.isLoading ? savingAll.originalArgs?.body.notificationsOn : undefined) ??
    user.notificationsOn
  const manages = memberships.some((membership) => can(membership, "team.manage"))

  /** Sends only the one switch, so that another device's change to the rest is kept. */
  async function change(name: SwitchName, on: boolean): Promise<void> {
    if (name in saving) return
    setSaving((before) => ({ ...before, [name]: on }))
    const { error } = await saveOne({ body: { [name]: on } })
    if (!error)
      dispatch(
        alertsApi.util.updateQueryData("alertSettings", {}, (held) => void (held[name] = on)),
      )
    setFailure(error)
    setSaving(({ [name]: _saved, ...rest }) => rest)
  }

  return (
    <Section title="Alerts">
      <FailureNotice error={savingAll.error} onDismiss={savingAll.reset} />
      <FailureNotice error={failure} onDismiss={() => setFailure(undefined)} />
      <RowGroup>
        <SwitchRow
          icon={Bell}
          label="Notifications"
          hint="What you turn off is still under the bell"
          value={allOn}
          onChange={(notificationsOn) =>
            void (savingAll.isLoading || saveAll({ body: { notificationsOn } }))
          }
        />
        {allOn &&
          settings &&
          SWITCHES.filter(({ name }) => manages || name !== "team").map(({ name, ...row }) => (
            <SwitchRow
              key={name}
              {...row}
              value={saving[name] ?? settings[name]}
              onChange={(on) => void change(name, on)}
            />
          ))}
      </RowGroup>
      {allOn && !settings && <FailureNotice error={loadError} onRetry={refetch} />}
      {allOn && settings && (
        <DeviceAlerts pushEndpoint={settings.pushEndpoint} emailIsOn={settings.email} />
      )}
    </Section>
  )
}
