import { renderPart } from "@test/app/renderApp"
import { screen } from "@testing-library/react-native"

import { Heading } from "@/components/Common/Heading"
import { Initials } from "@/components/Common/Initials"
import { FONT_FILES } from "@/config/fonts"

import { AppText } from "../AppText"

test("a phone draws text in the loaded fonts, at sizes that it can scale", () => {
  renderPart(
    <>
      <Heading size="large">Title</Heading>
      <AppText>Plain</AppText>
      <AppText bold size="large" tone="danger">
        Strong
      </AppText>
    </>,
  )
  const [regular, semiBold, bold] = Object.keys(FONT_FILES)
  expect(screen.getByText("Title")).toHaveStyle({ fontFamily: bold, fontSize: 20, lineHeight: 26 })
  expect(screen.getByText("Plain")).toHaveStyle({ fontFamily: regular, fontSize: 14 })
  expect(screen.getByText("Strong")).toHaveStyle({
    fontFamily: semiBold,
    fontSize: 16,
    color: "#8D5757",
  })
})

test.each([
  ["ada okafor", "AO"],
  ["Cher", "C"],
  ["E\u0301mile van der Berg", "ÉB"],
  ["𠮷田 太郎", "𠮷太"],
  ["🎉 (Bo) Lund", "BL"],
  ["", "?"],
])("the initials of %j are %s", (name, initials) => {
  renderPart(<Initials name={name} />)
  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeTruthy()
})
