import { execFileSync } from 'node:child_process'
import path from 'node:path'

const SCRIPT = `
  const { localDay } = require('./lib/calendar')
  const { readDate } = require('./lib/date-input')
  const { EMPTY_RANGE, retypeRange } = require('./lib/date-range')
  const { formatDay } = require('./lib/date-wording')

  const now = Date.parse(process.env.NOW)
  const locale = { languageTag: 'en-US', regionCode: 'US' }
  const context = { locale, now: () => now }
  const shown = formatDay(localDay(now), locale)
  console.log(JSON.stringify({
    clock: new Date(now).toTimeString().slice(0, 5),
    shown,
    today: readDate(shown, context).period,
    tomorrow: readDate('March 2, 2020', context).problem,
    february: retypeRange(EMPTY_RANGE, { fromText: '2/2020', toText: '2/2020' }, context),
  }))
`

// Jest cannot change its own time zone, so each case gets a process.
function datesIn(zone, now) {
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', SCRIPT],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, TZ: zone, NOW: now },
      encoding: 'utf8',
    },
  )
  return JSON.parse(output)
}

it.each([
  ['23:30', 'America/Los_Angeles', '-08:00'],
  ['00:30', 'America/Los_Angeles', '-08:00'],
  ['23:30', 'Pacific/Auckland', '+13:00'],
  ['00:30', 'Pacific/Auckland', '+13:00'],
])(
  'keeps the local day at %s in %s, and refuses tomorrow',
  (clock, zone, offset) => {
    expect(datesIn(zone, `2020-03-01T${clock}${offset}`)).toMatchObject({
      clock,
      shown: 'March 1, 2020',
      today: { firstDay: '2020-03-01', precision: 'day' },
      tomorrow: expect.stringContaining('in the future'),
      february: { from: '2020-02-01', to: '2020-02-29' },
    })
  },
)
