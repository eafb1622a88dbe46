import { ChangeEmailCodeScreen } from "@/screens/Account/ChangeEmail/ChangeEmailCodeScreen"
import { ChangeEmailScreen } from "@/screens/Account/ChangeEmail/ChangeEmailScreen"
import { DeleteAccountScreen } from "@/screens/Account/DeleteAccount/DeleteAccountScreen"
import { DeleteByCodeScreen } from "@/screens/Account/DeleteAccount/DeleteByCodeScreen"
import { DeletionCodeScreen } from "@/screens/Account/DeleteAccount/DeletionCodeScreen"
import { DevicesScreen } from "@/screens/Account/Devices/DevicesScreen"
import { InvitationScreen } from "@/screens/Invitations/InvitationScreen"
import { CodeScreen } from "@/screens/SignIn/Code/CodeScreen"
import { EmailScreen } from "@/screens/SignIn/Email/EmailScreen"
import { selectAwaitedCode } from "@/store/awaitedCodeSlice"
import type { RootState } from "@/store/types"

import { type ScreenList, SIGNED_IN } from "./screenList"

export type SignInParams = {
  Email: undefined
  Code: undefined
  Devices: undefined
  ChangeEmail: undefined
  DeleteAccount: undefined
  ChangeEmailCode: undefined
  DeleteAccountPublic: undefined
  DeleteAccountCode: undefined
  Invitation: { email?: string } | undefined
}

export const SIGN_IN_SCREENS: ScreenList<SignInParams> = {
  Email: { path: "sign-in", title: "Sign in", audiences: ["signedOut"], component: EmailScreen },
  Code: {
    path: "sign-in/code",
    title: "Enter code",
    audiences: ["signedOut"],
    component: CodeScreen,
  },
  Devices: {
    path: "profile/devices",
    title: "Devices",
    audiences: SIGNED_IN,
    component: DevicesScreen,
  },
  ChangeEmail: {
    path: "profile/email",
    title: "Change email",
    audiences: SIGNED_IN,
    component: ChangeEmailScreen,
  },
  ChangeEmailCode: {
    path: "profile/email/code",
    title: "Change email",
    audiences: SIGNED_IN,
    component: ChangeEmailCodeScreen,
  },
  DeleteAccount: {
    path: "profile/delete",
    title: "Delete account",
    audiences: SIGNED_IN,
    component: DeleteAccountScreen,
  },
  DeleteAccountPublic: {
    path: "delete-account",
    title: "Delete account",
    audiences: ["signedOut", ...SIGNED_IN],
    component: DeleteByCodeScreen,
  },
  DeleteAccountCode: {
    path: "delete-account/code",
    title: "Delete account",
    audiences: ["signedOut", ...SIGNED_IN],
    component: DeletionCodeScreen,
  },
  Invitation: {
    path: "invitation",
    title: "Invitation",
    audiences: ["signedOut", ...SIGNED_IN],
    component: InvitationScreen,
  },
}

/** The stack that a signed-out start opens on, bottom first. */
export function signedOutStack(state: RootState): (keyof SignInParams)[] {
  return selectAwaitedCode(state, "signIn") ? ["Email", "Code"] : ["Email"]
}
