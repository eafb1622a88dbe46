import type { ReactElement, ReactNode } from "react"

/** A row of totals, each under its label. */
export function Figures({ figures }: { figures: Record<string, ReactNode> }): ReactElement {
  return (
    <dl className="totals">
      {Object.entries(figures).map(([label, figure]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{figure}</dd>
        </div>
      ))}
    </dl>
  )
}
