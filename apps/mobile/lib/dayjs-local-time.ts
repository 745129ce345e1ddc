import dayjs, { type Dayjs } from 'dayjs'
import timezone from 'dayjs/plugin/timezone'
import utc from 'dayjs/plugin/utc'

// The calendar library sends each day through Day.js's `tz`, which parses a
// locale string that Hermes cannot. Our days are all local, so there is nothing
// to convert. A plugin is installed only once, so these two cannot undo the third.
dayjs.extend(utc)
dayjs.extend(timezone)
dayjs.extend((_options, { prototype }) => {
  prototype.tz = function (this: Dayjs) {
    return this
  }
})
