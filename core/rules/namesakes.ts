import { searchKey, shownName } from "./text"

const CLOSING_NUMBER = / \((\d{1,6})\)$/

function withoutNumber(name: string): string {
  return name.replace(CLOSING_NUMBER, "")
}

/**
 * People with the same key are namesakes. A closing number is left out, so that someone who types
 * "Sam Lee (2)" as their name cannot pass for the second Sam Lee.
 */
export function nameKeyOf(name: string): string {
  return withoutNumber(searchKey(name))
}

interface Namesake {
  name: string
  /** Empty for someone who has just joined or been renamed. */
  displayName: string
}

/**
 * The names to show for people who share one, given in the order that they joined. Each keeps the
 * number that they already have, so "Sam Lee (2)" means the same person from one week to the next.
 */
export function displayNamesFor(namesakes: Namesake[]): string[] {
  if (namesakes.length === 1) return namesakes.map(({ name }) => shownName(name))
  const taken = new Set<number>()
  const kept = namesakes.map(({ displayName }) => {
    const number = Number(CLOSING_NUMBER.exec(displayName)?.[1] ?? 0)
    if (number === 0 || taken.has(number)) return null
    taken.add(number)
    return number
  })
  let last = 0
  function nextFree(): number {
    do last += 1
    while (taken.has(last))
    return last
  }
  return namesakes.map(
    ({ name }, at) => `${shownName(withoutNumber(name))} (${kept[at] ?? nextFree()})`,
  )
}
