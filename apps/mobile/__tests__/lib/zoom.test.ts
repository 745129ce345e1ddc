import { FITTED, MAX_SCALE, fitInto, panBy, zoomBy } from '@/lib/zoom'

const frame = { width: 400, height: 800 }
const stage = { frame, picture: fitInto(frame, { width: 3000, height: 4800 }) }

describe('zooming a picture', () => {
  it('starts with an upright or a lying picture whole in its frame', () => {
    expect(stage.picture).toEqual({ width: 400, height: 640 })
    expect(fitInto(frame, { width: 80, height: 50 })).toEqual({
      width: 400,
      height: 250,
    })
  })

  it('keeps the spot under the fingers in place', () => {
    const focus = { x: 100, y: -50 }
    const { scale, x, y } = zoomBy(
      zoomBy(FITTED, 2, focus, stage),
      2,
      focus,
      stage,
    )
    expect({ x: focus.x * scale + x, y: focus.y * scale + y }).toEqual(focus)
  })

  it('stops a drag at the picture’s edge', () => {
    expect(panBy({ ...FITTED, scale: 2 }, { x: 999, y: -999 }, stage)).toEqual({
      scale: 2,
      x: 200,
      y: -240,
    })
  })

  it('goes no closer than the limit, and comes back to the centre', () => {
    const closest = zoomBy(FITTED, 100, { x: 150, y: 200 }, stage)
    expect(closest.scale).toBe(MAX_SCALE)
    expect(zoomBy(closest, 0.01, { x: -30, y: 0 }, stage)).toEqual(FITTED)
  })
})
