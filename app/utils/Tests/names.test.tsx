import { greetingNameOf, initialsOf } from "../names"

test.each([
  ["Ada Okafor", "Ada", "AO"],
  ["Dr. Ada Okafor", "Ada", "AO"],
  ["Prof dr Ada Okafor", "Ada", "AO"],
  ["Dr.Ada Okafor", "Ada", "AO"],
  ["Dr. Okafor", "Dr. Okafor", "O"],
  ["J. R. Smith", "J. R. Smith", "JS"],
  ["Okafor, Ada", "Ada", "AO"],
  ["Martin King, Jr.", "Martin", "MK"],
  ["⭐ Ada", "Ada", "A"],
  ["Miss", "Miss", "M"],
  ["李 小龍", "李", "李小"],
  ["Sam Lee (2)", "Sam", "S2"],
  ["", "", "?"],
])("%j is greeted as %j, with the initials %s", (name, greeting, initials) => {
  expect([greetingNameOf(name), initialsOf(name)]).toEqual([greeting, initials])
})
