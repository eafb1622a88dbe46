export interface Row {
  /** Where the row is in the file, counted from 1. */
  line: number
  cells: string[]
}

/** A list's rows as text, before any column has a meaning. */
export interface Table {
  rows: Row[]
  /** What the manager should know about how the file was read. */
  notes: string[]
}

export function isAddressLike(cell: string): boolean {
  return /\S[@＠]\S/.test(cell)
}

export function hasAddress({ cells }: Row): boolean {
  return cells.some(isAddressLike)
}
