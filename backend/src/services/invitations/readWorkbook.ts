import { strFromU8, unzipSync, zipSync } from "fflate"
import readWorkbookFile from "read-excel-file/universal"

import { invalid, Refusal, tooLarge } from "../../refusal"
import { hasAddress, type Table } from "./listTable"

const MAX_UNPACKED_BYTES = 30 * 1024 * 1024
const MAX_PARTS = 1000
/** The reader makes a cell for every position up to the furthest one that a sheet mentions. */
const MAX_CELL_POSITIONS = 5_000_000

const CELL_POSITION = /\sr\s*=\s*["']([^"']*)/g

const PADDED_NUMBERS =
  "Zeros that only a cell's format adds to a number are not read. If payroll IDs or phones have lost theirs, paste the rows instead."

function unreadable(): Refusal {
  const message = "That file could not be read as an Excel workbook. Save it as .xlsx or CSV."
  return invalid("bad_list", message, "file")
}

function workbookTooLarge(): Refusal {
  return tooLarge("That workbook is too large to open. Copy the list into a new one, or use CSV.")
}

/** No part is unpacked beyond the size that it declares, so the declared sizes can be trusted. */
function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
  let [size, parts] = [0, 0]
  return unzipSync(bytes, {
    filter: ({ name, originalSize, size: packedSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false
      size += Math.max(originalSize, packedSize)
      if (size > MAX_UNPACKED_BYTES || ++parts > MAX_PARTS) throw workbookTooLarge()
      return true
    },
  })
}

function cellPositionsIn(xml: string): number {
  if (!xml.includes("sheetData")) return 0
  const sheetData = xml.slice(xml.indexOf("sheetData"), xml.lastIndexOf("sheetData"))
  let [rows, columns] = [0, 1]
  for (const [, position = ""] of sheetData.matchAll(CELL_POSITION)) {
    const [, letters = "", row] = /^([A-Z]{0,3})(\d{1,7})$/.exec(position) ?? []
    if (row === undefined) throw unreadable()
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0)
    rows = Math.max(rows, Number(row))
    columns = Math.max(columns, column)
  }
  return rows * columns
}

interface Workbook {
  sheets: { sheet: string; data: unknown[][] }[]
  /** Some cell shows a number with leading zeros that its value does not have. */
  padsNumbers: boolean
}

async function openWorkbook(bytes: Uint8Array): Promise<Workbook> {
  try {
    const parts = unpack(bytes)
    const texts = Object.values(parts).map((part) => strFromU8(part))
    if (texts.reduce((sum, xml) => sum + cellPositionsIn(xml), 0) > MAX_CELL_POSITIONS) {
      throw workbookTooLarge()
    }
    // The reader gets only the parts that were checked above.
    const sheets = await readWorkbookFile(zipSync(parts, { level: 0 }).buffer as ArrayBuffer)
    return { sheets, padsNumbers: texts.some((xml) => xml.includes('formatCode="00')) }
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable()
  }
}

function cellText(value: unknown): string {
  return value instanceof Date ? value.toJSON()?.slice(0, 10) : String(value ?? "")
}

/** Reads the first sheet that lists several addresses, or else the last one that has any. */
export async function readWorkbook(bytes: Uint8Array): Promise<Table> {
  const workbook = await openWorkbook(bytes)
  const sheets = workbook.sheets
    .map(({ sheet, data }) => {
      const rows = data.flatMap((values, index) =>
        values.some((value) => value !== null)
          ? [{ line: index + 1, cells: values.map(cellText) }]
          : [],
      )
      return { name: sheet, rows, people: rows.filter(hasAddress).length }
    })
    .filter(({ people }) => people > 0)
  const chosen = sheets.find(({ people }) => people > 1) ?? sheets.at(-1)
  const others = sheets.filter((sheet) => sheet !== chosen).map(({ name }) => `"${name}"`)
  const notes = workbook.padsNumbers ? [PADDED_NUMBERS] : []
  if (chosen && others.length > 0) {
    notes.push(`Only the sheet "${chosen.name}" was read, and not ${others.join(", ")}.`)
  }
  return { rows: chosen?.rows ?? [], notes }
}
