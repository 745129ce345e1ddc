import { countCards } from '@/data/card-search'
import { WHOLE_DECK } from '@/lib/card-filter'
import { createStore } from '@/store'
import {
  endBatch,
  openBatch,
  saveAndMoveOn,
  skipPicture,
} from '@/store/batch-thunks'
import {
  findOpenPicker,
  keepTyped,
  openCardDraft,
  pickFor,
  releaseLeftPicks,
} from '@/store/card-drafts'
import {
  SOME_DETAILS,
  distinctPicture,
  openTestDeck,
  removeTestDecks,
} from '../../../../test/stand-ins/test-deck'

afterEach(removeTestDecks)

async function openApp() {
  const deck = await openTestDeck()
  const picker = {
    release: jest.fn().mockResolvedValue(undefined),
    releaseAll: jest.fn().mockResolvedValue(undefined),
    interruptedPick: jest.fn(async () => []),
  }
  const { dispatch, getState, subscribe } = createStore({
    storage: deck.storage,
    services: { ...deck.services, picker },
    sync: { onStatus: jest.fn() },
  })
  const batch = () => getState().batch
  return {
    deck,
    picker,
    dispatch,
    batch,
    released: () => picker.release.mock.calls.map(([file]) => file.name).sort(),
    pick: (...names) =>
      Promise.all(
        names.map(async (name) =>
          deck.pickedFile(
            name === 'bad' ? Buffer.from('no') : await distinctPicture(),
            name,
          ),
        ),
      ),
    name: (name) =>
      dispatch(saveAndMoveOn({ name }, { ...SOME_DETAILS, name })),
    stored: () =>
      new Promise((resolve) => {
        const check = () =>
          batch().saving.length === 0 && !batch().inspecting && resolve(null)
        check()
        subscribe(check)
      }),
  }
}

test('a batch reads only a few pictures ahead, however many were picked', async () => {
  const { dispatch, batch, pick } = await openApp()
  await dispatch(openBatch(await pick(...'abcdefghij')))
  expect(batch().waiting.filter(({ picture }) => picture)).toHaveLength(3)
})

test('every picked copy is released once, whether saved, unreadable, skipped or left', async () => {
  const { dispatch, batch, pick, name, stored, released } = await openApp()
  await dispatch(openBatch(await pick('saved', 'bad', 'skipped', 'left')))
  await name('Sun')
  await dispatch(skipPicture())
  dispatch(endBatch())
  await stored()

  expect(released()).toEqual(['bad', 'left', 'saved', 'skipped'])
  expect(batch()).toMatchObject({
    added: 1,
    skipped: 2,
    problems: [expect.stringContaining('“bad”')],
  })
})

test('a name given to a file that then proves unreadable comes back with the cause', async () => {
  const { dispatch, batch, pick, name, stored } = await openApp()
  const opening = dispatch(openBatch(await pick('bad', 'good')))
  await Promise.all([name('Sun'), opening])
  await stored()

  expect(batch().waiting.map(({ failedSave }) => failedSave)).toEqual([
    undefined,
    {
      values: { name: 'Sun' },
      reason: expect.stringContaining('“bad” is not a picture'),
    },
  ])
})

test('cards named just before leaving are still stored, and one that fails is in the summary', async () => {
  const { deck, dispatch, batch, pick, name, stored } = await openApp()
  await dispatch(openBatch(await pick('a', 'b', 'c')))
  jest
    .spyOn(deck.storage.files, 'copy')
    .mockRejectedValueOnce(new Error('ENOSPC'))
  await Promise.all([name('Sun'), name('Moon'), dispatch(endBatch())])
  await stored()

  expect(await countCards(deck.storage, WHOLE_DECK)).toBe(1)
  expect(batch().problems).toEqual([
    expect.stringMatching(/“Sun” was not saved.*storage space/),
  ])
})

test('after the app is ended behind a picker, its pick replaces the picture in the form', async () => {
  const { dispatch, picker, pick } = await openApp()
  const [shown, next, retaken] = await pick('shown', 'next', 'retaken')
  await dispatch(keepTyped(null, { name: 'Sun' }))
  void dispatch(
    pickFor({ formId: null, held: [shown, next] }, () => new Promise(() => {})),
  )
  picker.interruptedPick.mockResolvedValue([retaken])

  expect(await dispatch(openCardDraft('another card'))).toEqual({
    typed: {},
    files: [],
  })
  expect(await dispatch(openCardDraft(null))).toEqual({
    typed: { name: 'Sun' },
    files: [retaken, next],
  })
  expect(await dispatch(findOpenPicker())).toBeNull()
})

test('a start frees the copies of an earlier run, but not while a pick waits for its form', async () => {
  const { dispatch, picker } = await openApp()
  await dispatch(releaseLeftPicks())
  expect(picker.releaseAll).toHaveBeenCalledTimes(1)

  void dispatch(
    pickFor({ formId: null, held: [] }, () => new Promise(() => {})),
  )
  await dispatch(releaseLeftPicks())
  expect(picker.releaseAll).toHaveBeenCalledTimes(1)
})
