import { getCard } from '@/data/card-reads'
import { readWholeFile, storedFile } from '@/data/stored-files'
import { shareOriginal } from '@/export/share-original'
import {
  distinctPicture,
  openTestDeck,
  removeTestDecks,
} from '../../../../test/stand-ins/test-deck'

afterEach(removeTestDecks)

async function cardToShare(name) {
  const deck = await openTestDeck()
  const bytes = await distinctPicture()
  const card = await getCard(
    deck.storage,
    await deck.addCard({ name }, await deck.pick(bytes)),
  )
  const open = jest.fn()
  const share = () =>
    shareOriginal({ ...deck.storage, shareSheet: { open } }, card)
  return { files: deck.storage.files, bytes, card, open, share }
}

describe('Share original', () => {
  it.each([
    ['Mère Soleil', 'Mère Soleil.png'],
    ['../../Sun/Moon: 100% #1?', 'Sun Moon 100 1.png'],
    ['🔥', 'Card.png'],
    ['𠮷'.repeat(80), `${'𠮷'.repeat(60)}.png`],
  ])('hands over the very bytes of "%s" as "%s"', async (name, fileName) => {
    const { files, bytes, open, share } = await cardToShare(name)
    await share()
    const [file, options] = open.mock.calls[0]
    expect(file.path.split('/').slice(2)).toEqual([fileName])
    expect(options).toEqual({ mimeType: 'image/png' })
    expect(bytes.equals(await readWholeFile(files, file))).toBe(true)
  })

  it('says so when the picture is gone', async () => {
    const { files, card, open, share } = await cardToShare('Sun')
    await files.remove(storedFile(card.files.originalPath))
    await expect(share()).rejects.toThrow('not on this device')
    expect(open).not.toHaveBeenCalled()
  })
})
