import { accountRoutes as routes } from "@core/contract/account"

import { addressOf } from "../middleware/clientAddress"
import { describeCaller, editProfile, savePushToken } from "../services/account/account.service"
import {
  deleteAccount,
  deleteByProof,
  previewDeletion,
  proveDeletion,
} from "../services/account/accountDeletion.service"
import {
  changeAddress,
  proveOldAddress,
  sendNewAddressCode,
  sendOldAddressCode,
} from "../services/account/addressChange.service"
import { listDevices, signOutDevice, signOutOthers } from "../services/account/devices.service"
import { identify } from "../services/shared/caller.service"
import { sendPublicCode } from "../services/signIn/signIn.service"
import { type Endpoint, handle } from "./handle"

export const accountEndpoints: Endpoint[] = [
  handle(routes.readMe, ({ caller }) => describeCaller(caller)),
  handle(routes.editMe, ({ ctx, caller, body }) => editProfile(ctx, caller, body)),
  handle(routes.setPushToken, ({ ctx, caller, body }) =>
    savePushToken(ctx.db, caller.sessionId, body.token),
  ),
  handle(routes.listDevices, ({ ctx, caller, query }) => listDevices(ctx, caller, query)),
  handle(routes.signOutDevice, ({ ctx, caller, params }) => signOutDevice(ctx, caller, params.id)),
  handle(routes.signOutOtherDevices, ({ ctx, caller }) => signOutOthers(ctx, caller)),

  handle(routes.sendOldAddressCode, ({ ctx, caller }) => sendOldAddressCode(ctx, caller)),
  handle(routes.proveOldAddress, ({ ctx, caller, body, idempotencyKey }) =>
    proveOldAddress(ctx, caller, { ...body, idempotencyKey }),
  ),
  handle(routes.sendNewAddressCode, ({ ctx, req, caller, body }) =>
    sendNewAddressCode(ctx, caller, body, addressOf(req)),
  ),
  handle(routes.changeAddress, async ({ ctx, caller, body, idempotencyKey }) => {
    await changeAddress(ctx, caller, { ...body, idempotencyKey })
    return describeCaller(await identify(ctx, caller.tokenHash))
  }),

  handle(routes.previewDeletion, ({ ctx, caller }) => previewDeletion(ctx, caller.userId)),
  handle(routes.deleteMe, ({ ctx, caller }) => deleteAccount(ctx, caller.userId)),
  handle(routes.sendDeletionCode, ({ ctx, req, body }) =>
    sendPublicCode(ctx, "deleteAccount", body, addressOf(req)),
  ),
  handle(routes.proveDeletion, async ({ ctx, body, idempotencyKey }) => ({
    account: await proveDeletion(ctx, { ...body, idempotencyKey }),
  })),
  handle(routes.deleteByProof, ({ ctx, body }) => deleteByProof(ctx, body.proof)),
]
