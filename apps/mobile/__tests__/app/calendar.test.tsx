import './native-views'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { CalendarDialog } from '@/components/ui/calendar-dialog'
import { ServicesContext } from '@/hooks/use-services'

const services = {
  locale: () => ({ languageTag: 'en-US', regionCode: 'US' }),
  clock: { now: () => Date.now() },
}

// As on a phone away from Greenwich, where Hermes cannot parse what toLocaleString writes.
beforeAll(() => {
  const { DateTimeFormat } = Intl
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) =>
      DateTimeFormat(locale, { ...options, timeZone: 'America/Los_Angeles' }),
    )
  jest.spyOn(Date.prototype, 'toLocaleString').mockReturnValue('unparsable')
  jest.useFakeTimers({ now: new Date(2024, 5, 20, 23, 30) })
})

test.each([
  ['2020-03-01', '2020-03-15'],
  [undefined, '2024-06-15'],
])('A calendar opened at %s gives %s for the 15th', (day, picked) => {
  const onPick = jest.fn()
  render(
    <ServicesContext value={services}>
      <CalendarDialog visible title="Day" day={day} onPick={onPick} />
    </ServicesContext>,
  )

  fireEvent.press(screen.getByText('15'))

  expect(onPick.mock.calls).toEqual([[picked]])
})
