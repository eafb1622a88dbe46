/** State that each server keeps for itself, made on first use. One process can run several. */
export function perNode<Node extends object, State extends object>(
  create: (ctx: Node) => State,
): (ctx: Node) => State {
  const states = new WeakMap<Node, State>()
  return (ctx) => {
    const state = states.get(ctx) ?? create(ctx)
    states.set(ctx, state)
    return state
  }
}
