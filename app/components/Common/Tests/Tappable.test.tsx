import { renderPart } from "@test/app/renderApp"
import { fireEvent, screen } from "@testing-library/react-native"

import { Tappable } from "@/components/Common/Tappable"

let clock = 0

test.each([
  ["another control in the same place at once", "Accept", 120, 0, 1],
  ["another control in the same place, later", "Accept", 400, 0, 2],
  ["another control elsewhere at once", "Accept", 120, 80, 2],
  ["the same control at once", "Open", 120, 0, 2],
])("a second tap on %s", (_, second, after, away, presses) => {
  const onPress = jest.fn()
  renderPart(
    <>
      <Tappable label="Open" onPress={onPress} />
      <Tappable label="Accept" onPress={onPress} />
    </>,
  )
  const tap = (label: string, timestamp: number, pageY: number) =>
    fireEvent.press(screen.getByLabelText(label), { nativeEvent: { timestamp, pageX: 0, pageY } })
  clock += 10_000
  tap("Open", clock, 500)
  tap(second, clock + after, 500 + away)
  expect(onPress).toHaveBeenCalledTimes(presses)
})
