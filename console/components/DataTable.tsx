import type { ReactElement, ReactNode } from "react"

export interface Column<Row> {
  title: string
  cell: (row: Row) => ReactNode
  /** `name` heads its row and may wrap; `figure` lines up on the right. */
  kind?: "name" | "figure"
}

interface DataTableProps<Row> {
  caption: string
  columns: Column<Row>[]
  rows: Row[]
  keyOf: (row: Row) => string
}

export function DataTable<Row>({
  caption,
  columns,
  rows,
  keyOf,
}: DataTableProps<Row>): ReactElement {
  return (
    <div className="table-frame" role="group" aria-label={caption} tabIndex={0}>
      <table className="rows">
        <caption className="unseen">{caption}</caption>
        <thead>
          <tr>
            {columns.map(({ title, kind }) => (
              <th key={title} scope="col" className={kind}>
                {title}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={keyOf(row)}>
              {columns.map(({ title, kind, cell }) =>
                kind === "name" ? (
                  <th key={title} scope="row">
                    <div>{cell(row)}</div>
                  </th>
                ) : (
                  <td key={title} className={kind} data-title={title}>
                    <div>{cell(row)}</div>
                  </td>
                ),
              )}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  )
}
