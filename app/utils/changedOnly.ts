/** The fields that were edited, so that a save never undoes another manager's change to the rest. */
export function changedOnly<Values extends object>(
  values: Values,
  dirty: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const changed = Object.entries(values).filter(([name]) => dirty[name as keyof Values])
  return Object.fromEntries(changed) as Partial<Values>
}
