import {
  addCard,
  chooseFiles,
  control,
  expect,
  field,
  goToDeck,
  openSample,
  openSettings,
  sharedFile,
  shownText,
  test,
} from './support'
import { entries, listedReadings, saveRandomReading } from './support/readings'

test("a whole tour with sync off asks for nothing but the app's own files", async ({
  page,
  context,
  addresses,
}) => {
  const asked: { method: string; url: URL }[] = []
  context.on('request', (request) =>
    asked.push({ method: request.method(), url: new URL(request.url()) }),
  )
  page.on('websocket', (socket) =>
    asked.push({ method: 'SOCKET', url: new URL(socket.url()) }),
  )

  await openSample(page, { sample: 4, readings: 0 })
  await addCard(page, { name: 'Private', statement: 'I am one who hides.' })
  await control(page, 'Add note').click()
  await field(page, 'New note').fill('For my eyes only')
  await control(page, 'Save').click()
  await expect(entries(page)).toHaveCount(1)
  await sharedFile(page, () => control(page, 'Share original').click())

  await goToDeck(page)
  await control(page, 'Search').click()
  await field(page, 'Name contains').fill('private')
  await expect(shownText(page, '1 of 5 cards')).toBeVisible()
  await control(page, 'Slideshow').click()
  await control(page, 'Start').click()
  await control(page, 'Close').click()
  await expect(control(page, 'Start')).toBeVisible()

  await goToDeck(page)
  await control(page, 'One-Card').click()
  await control(page, 'Draw').click()
  await control(page, 'Save').click()
  await expect(field(page, 'New note')).toBeHidden()
  await goToDeck(page)
  await saveRandomReading(page, 'Who is listening?')
  await goToDeck(page)
  await control(page, 'Readings').click()
  await expect(listedReadings(page)).toHaveCount(2)

  await openSettings(page, 'Export')
  await sharedFile(page, () => control(page, 'Create PDF').click())
  await openSettings(page, 'Create backup')
  const { path } = await sharedFile(page, () =>
    page.getByRole('button', { name: 'Create backup' }).click(),
  )
  await openSettings(page, 'Restore from a backup')
  await chooseFiles(page, 'Choose a backup', path)
  await expect(shownText(page, 'Left alone')).toBeVisible()
  await openSettings(page, 'Check images')
  await page.getByRole('button', { name: 'Check images' }).click()
  await expect(shownText(page, '5 cards checked')).toBeVisible()
  await openSettings(page, 'Recently deleted')
  await expect(shownText(page, 'Nothing deleted lately')).toBeVisible()

  const beyondOwnFiles = asked
    .filter(
      ({ method, url }) =>
        method !== 'GET' ||
        (url.origin !== addresses.app.url && url.protocol !== 'data:'),
    )
    .map(({ url }) => url.origin)
  // The print helper stands in for the phone's own printing, which makes no request.
  expect(new Set(beyondOwnFiles)).toEqual(new Set([addresses.printHelper.url]))
})
