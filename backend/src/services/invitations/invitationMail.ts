import { INVITATION_DAYS } from "@core/rules/invitations"
import { isolate } from "@core/rules/text"

import type { MailToQueue } from "../alerts/mailQueue.service"

export interface Sender {
  orgName: string
  managerName: string
}

interface Addressee {
  id: string
  email: string
  inPlaceOf: string | null
  expiresAt: Date
}

/** The link only fills in the address. The emailed code is still the one way to sign in. */
export function invitationMail(sender: Sender, invitation: Addressee): MailToQueue {
  const { id, email, inPlaceOf, expiresAt } = invitation
  const [org, manager] = [isolate(sender.orgName), isolate(sender.managerName)]
  return {
    kind: "invitation",
    to: email,
    refId: id,
    expiresAt,
    subject: `Join ${org} on Shift Timesheet`,
    paragraphs: [
      inPlaceOf
        ? `${manager} has invited this address to take the place of your old one at ${org}. Your job roles and booked shifts come with you.`
        : `${manager} has invited you to join ${org}, to get its shift offers and send in your hours.`,
      `Open the link, or sign in to the Shift Timesheet app with this address. You will be emailed a six-digit code, and can then choose to join.`,
      `The invitation lasts ${INVITATION_DAYS} days. If it is not for you, ignore it and nothing happens.`,
    ],
    link: { label: "Open the invitation", url: `/invitation?email=${encodeURIComponent(email)}` },
  }
}

export function replacedMail(to: string, orgName: string): MailToQueue {
  const org = isolate(orgName)
  return {
    kind: "notice",
    to,
    subject: `Your place at ${org} has moved to another address`,
    paragraphs: [
      `A manager at ${org} invited another email address in place of this one, and it has joined. Your job roles and future shifts there have moved to it, and this address is deactivated there.`,
      "Hours for shifts that have already begun stay with this account. Your other organisations are not affected.",
      "If you did not ask for this, tell your manager straight away.",
    ],
  }
}
