import type { Context } from "../../context"
import { transact } from "../shared/transaction"
import { type Pace, restingPace } from "./mailPace"

/** Applies `change` under the lock that all nodes share. False if it gave no new pace. */
export function changePace(
  ctx: Context,
  change: (pace: Pace, now: Date) => Pace | undefined,
): Promise<boolean> {
  return transact(ctx, async (tx, now) => {
    const lock = (): Promise<Pace[]> => tx.$queryRaw`SELECT * FROM "MailPace" FOR UPDATE`
    let [pace] = await lock()
    if (!pace) {
      await tx.mailPace.createMany({ data: { id: 1, ...restingPace(now) }, skipDuplicates: true })
      ;[pace] = await lock()
    }
    const data = pace && change(pace, ctx.clock.now())
    if (data) await tx.mailPace.updateMany({ data })
    return data !== undefined
  })
}
