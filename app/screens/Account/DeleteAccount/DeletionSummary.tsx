import type { ReactElement } from "react"
import Archive from "lucide-react-native/icons/archive"
import CalendarX from "lucide-react-native/icons/calendar-x"
import MessageSquare from "lucide-react-native/icons/message-square"
import Trash from "lucide-react-native/icons/trash"
import { YStack } from "tamagui"

import { IconLine } from "@/components/Common/IconLine"
import { Notice } from "@/components/Common/Notice"
import { Section } from "@/components/Common/Section"
import type { DeletionPreview } from "@core/contract/account"
import { counted } from "@core/rules/text"

export type AffectedOrg = DeletionPreview["organisations"][number]

interface DeletionSummaryProps extends DeletionPreview {
  handOver: { label: string; onPress: (org: AffectedOrg) => void }
}

/** What deleting an account will cost and keep, with the things to settle first at the top. */
export function DeletionSummary({ organisations, handOver }: DeletionSummaryProps): ReactElement {
  const having = (part: keyof AffectedOrg): AffectedOrg[] =>
    organisations.filter((org) => org[part])
  return (
    <YStack gap="$lg">
      {having("unsubmittedShifts").map(({ orgId, orgName, unsubmittedShifts }) => (
        <Notice
          key={orgId}
          tone="warning"
          title="You have hours to submit"
          message={`Hours for ${counted(unsubmittedShifts, "shift")} at ${orgName} are not submitted. Submit them from Timesheets first, or you may not be paid for them.`}
        />
      ))}
      {having("soleManager").map((org) => (
        <Notice
          key={org.orgId}
          tone="warning"
          title={`You are the only manager of ${org.orgName}`}
          message={
            org.successors > 0
              ? "Hand over first. Otherwise nobody can offer shifts or approve hours until whoever runs the server appoints a manager."
              : "Nobody else is active there. Export any hours that you need from the web app first."
          }
          action={
            org.successors > 0
              ? { label: handOver.label, onPress: () => handOver.onPress(org) }
              : undefined
          }
        />
      ))}
      <Section title="What stays">
        <IconLine icon={Archive}>
          Approved hours, and hours awaiting review, stay with the organisation under your name
          alone.
          {having("keptSheets")
            .map(
              ({ orgName, keptSheets }) => ` ${orgName} keeps ${counted(keptSheets, "timesheet")}.`,
            )
            .join("")}
        </IconLine>
        <IconLine icon={MessageSquare}>
          The text of your messages stays, without your name.
        </IconLine>
      </Section>
      <Section title="What goes">
        <IconLine icon={Trash}>
          Your profile, availability, alerts and the files that you sent. Every device is signed
          out.
        </IconLine>
        {having("futureBookings").map(({ orgId, orgName, futureBookings }) => (
          <IconLine key={orgId} icon={CalendarX}>
            {counted(futureBookings, "booked shift")} at {orgName}. Its managers will be told.
          </IconLine>
        ))}
      </Section>
    </YStack>
  )
}
