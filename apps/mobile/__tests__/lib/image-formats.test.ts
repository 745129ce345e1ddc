import { fitLongEdge, formatOf, isLowResolution } from '@/lib/image-formats'

it.each([
  ['\0\0\0\x18ftypheic', 'heic'],
  ['\0\0\0\x18ftypheix', 'heic'],
  ['\0\0\0\x18ftypmif1', 'heic'],
  ['\0\0\0\x18ftypavif', 'avif'],
  ['II*\0', 'tif'],
  ['MM\0*', 'tif'],
  ['\0\0\0\x18ftypmp42', undefined],
  ['<!doctype html>', undefined],
])('reads a file that starts with %j as %s', (start, format) => {
  expect(formatOf(Buffer.from(start.padEnd(64, '\0'), 'latin1'))).toBe(format)
})

it('warns under 1000 px on the short edge, and not at 1000', () => {
  expect(isLowResolution({ width: 1600, height: 999 })).toBe(true)
  expect(isLowResolution({ width: 1000, height: 1600 })).toBe(false)
})

it('fits a picture without enlarging it or losing an edge', () => {
  expect(fitLongEdge({ width: 3000, height: 4000 }, 400)).toEqual({
    width: 300,
    height: 400,
  })
  expect(fitLongEdge({ width: 200, height: 320 }, 400)).toEqual({
    width: 200,
    height: 320,
  })
  expect(fitLongEdge({ width: 9000, height: 2 }, 400)).toEqual({
    width: 400,
    height: 1,
  })
})
