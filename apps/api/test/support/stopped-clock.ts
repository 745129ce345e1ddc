/** Stops `Date` for each test of the block. Timers and sockets run as usual. */
export function stopTheClock() {
  beforeEach(() => {
    jest.useFakeTimers({
      doNotFake: [
        'hrtime',
        'nextTick',
        'performance',
        'queueMicrotask',
        'setImmediate',
        'clearImmediate',
        'setInterval',
        'clearInterval',
        'setTimeout',
        'clearTimeout',
      ],
    })
  })
  afterEach(() => {
    jest.useRealTimers()
  })
}

export function moveClock(milliseconds: number) {
  jest.setSystemTime(Date.now() + milliseconds)
}
