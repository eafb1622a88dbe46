import { z } from "zod"

import { instant, nothing, pageOf, pageQuery, typedLine } from "./common"
import { ownInvitation } from "./invitations"
import { membership } from "./members"
import { personName, phoneNumber } from "./personFields"
import { defineRoute } from "./route"
import { addressForm, codeRequest, codeSent, emailedCode } from "./signInFields"

export const user = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  notificationsOn: z.boolean(),
  pushTokens: z.array(z.string()),
  createdAt: instant,
})
export type User = z.output<typeof user>

export const me = z.object({
  user,
  memberships: z.array(membership),
  invitations: z.array(ownInvitation),
})
export type Me = z.output<typeof me>

export const device = z.object({
  id: z.string(),
  name: z.string(),
  /** The device that is asking. */
  current: z.boolean(),
  createdAt: instant,
  lastUsedAt: instant,
})
export type Device = z.output<typeof device>

/** Shows, for a short while, that a right code was given at an earlier step. */
const proof = z.string().max(200)

const TYPE_DELETE = "Type DELETE to confirm"

export const deletionForm = z.object({
  confirm: z
    .string(TYPE_DELETE)
    .trim()
    .toUpperCase()
    .regex(/^DELETE$/, TYPE_DELETE),
})

const deletionPreview = z.object({
  organisations: z.array(
    z.object({
      orgId: z.string(),
      orgName: z.string(),
      /** Timesheets, approved or awaiting review, that stay under the person's name. */
      keptSheets: z.number(),
      /** Shifts that have begun and have no submitted hours. These can no longer be claimed. */
      unsubmittedShifts: z.number(),
      futureBookings: z.number(),
      soleManager: z.boolean(),
      /** For a sole manager, how many people could take over. */
      successors: z.number(),
    }),
  ),
})
export type DeletionPreview = z.output<typeof deletionPreview>

export const accountRoutes = {
  readMe: defineRoute({
    method: "GET",
    path: "/me",
    summary: "The caller and their memberships",
    access: "signedIn",
    reply: me,
  }),
  editMe: defineRoute({
    method: "PATCH",
    path: "/me",
    summary: "Change the caller's name, phone or notification toggle",
    access: "signedIn",
    body: z
      .object({ name: personName, phone: phoneNumber.nullable(), notificationsOn: z.boolean() })
      .partial(),
    reply: me,
  }),
  setPushToken: defineRoute({
    method: "PUT",
    path: "/me/push-token",
    summary: "Store this device's push token until it signs out",
    access: "signedIn",
    body: z.object({ token: typedLine("The push token", 4096).min(1) }),
    reply: nothing,
  }),
  listDevices: defineRoute({
    method: "GET",
    path: "/me/devices",
    summary: "Signed-in devices: this one, then the others by last use",
    access: "signedIn",
    query: pageQuery,
    reply: pageOf(device),
  }),
  signOutDevice: defineRoute({
    method: "DELETE",
    path: "/me/devices/:id",
    summary: "Sign one of the caller's devices out",
    access: "signedIn",
    reply: nothing,
  }),
  signOutOtherDevices: defineRoute({
    method: "POST",
    path: "/me/devices/sign-out-others",
    summary: "Sign out every device but this one",
    access: "signedIn",
    reply: nothing,
  }),
  sendOldAddressCode: defineRoute({
    method: "POST",
    path: "/me/email/old-code",
    summary: "Change of address, step 1: email a code to the present address",
    access: "signedIn",
    reply: codeSent,
  }),
  proveOldAddress: defineRoute({
    method: "POST",
    path: "/me/email/proof",
    summary: "Change of address, step 2: trade that code for a proof",
    access: "signedIn",
    creates: true,
    body: z.object({ code: emailedCode }),
    reply: z.object({ proof }),
  }),
  sendNewAddressCode: defineRoute({
    method: "POST",
    path: "/me/email/new-code",
    summary: "Change of address, step 3: email a code to the new address",
    access: "signedIn",
    body: addressForm.extend({ proof }),
    reply: codeSent,
  }),
  changeAddress: defineRoute({
    method: "PUT",
    path: "/me/email",
    summary: "Change of address, step 4: give the new address's code",
    access: "signedIn",
    creates: true,
    body: addressForm.extend({ proof, code: emailedCode }),
    reply: me,
  }),
  previewDeletion: defineRoute({
    method: "GET",
    path: "/me/deletion",
    summary: "What deleting the caller's account would keep, lose and free",
    access: "signedIn",
    reply: deletionPreview,
  }),
  deleteMe: defineRoute({
    method: "DELETE",
    path: "/me",
    summary: "Delete the caller's account",
    access: "signedIn",
    body: deletionForm,
    reply: nothing,
  }),
  sendDeletionCode: defineRoute({
    method: "POST",
    path: "/account-deletion/code",
    summary: "Deletion without signing in, step 1: email a code",
    access: "public",
    body: codeRequest,
    reply: codeSent,
  }),
  proveDeletion: defineRoute({
    method: "POST",
    path: "/account-deletion/proof",
    summary: "Deletion without signing in, step 2: trade the code for a preview and a proof",
    access: "public",
    creates: true,
    body: codeRequest.extend({ code: emailedCode }),
    reply: z.object({ account: deletionPreview.extend({ proof }).nullable() }),
  }),
  deleteByProof: defineRoute({
    method: "POST",
    path: "/account-deletion",
    summary: "Deletion without signing in, step 3: delete the account",
    access: "public",
    body: deletionForm.extend({ proof }),
    reply: nothing,
  }),
}
