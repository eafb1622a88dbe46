import type { RootState } from "@/store/types"

import { type ScreenList, SIGNED_IN } from "./screenList"
import { Unbuilt } from "./Unbuilt"

export type SignInParams = {
  Email: undefined
  Code: undefined
  Devices: undefined
  ChangeEmail: undefined
  DeleteAccount: undefined
  DeleteAccountPublic: undefined
}

export const SIGN_IN_SCREENS: ScreenList<SignInParams> = {
  Email: { path: "sign-in", title: "Sign in", audiences: ["signedOut"], component: Unbuilt },
  Code: { path: "sign-in/code", title: "Enter code", audiences: ["signedOut"], component: Unbuilt },
  Devices: { path: "profile/devices", title: "Devices", audiences: SIGNED_IN, component: Unbuilt },
  ChangeEmail: {
    path: "profile/email",
    title: "Change email",
    audiences: SIGNED_IN,
    component: Unbuilt,
  },
  DeleteAccount: {
    path: "profile/delete",
    title: "Delete account",
    audiences: SIGNED_IN,
    component: Unbuilt,
  },
  DeleteAccountPublic: {
    path: "delete-account",
    title: "Delete account",
    audiences: ["signedOut", ...SIGNED_IN],
    component: Unbuilt,
  },
}

/** The stack that a signed-out start opens on, bottom first. */
export function signedOutStack(_state: RootState): (keyof SignInParams)[] {
  return ["Email"]
}
