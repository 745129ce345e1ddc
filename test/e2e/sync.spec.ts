import {
  addCard,
  answer,
  control,
  expect,
  expectAccessible,
  field,
  goToDeck,
  hashesOfOriginals,
  makePicture,
  openSettings,
  sha256,
  shownText,
  test,
} from './support'
import {
  expectSyncStatus,
  getPairingCode,
  join,
  pairDevices,
  syncSwitch,
  turnSyncOn,
} from './support/pairing'

const A_MINUTE = { timeout: 60_000 }
// A picture can be asked for before its upload has ended.
const NOT_UPLOADED_YET = /404.*\/images\//

test.beforeEach(({ browserErrors }) => browserErrors.allow(NOT_UPLOADED_YET))

test('Acceptance check 9: sync catches up after offline', async ({
  page: a,
  secondPage: b,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/)
  await pairDevices(a, b)
  await goToDeck(b)

  await a.context().setOffline(true)
  const picture = await makePicture({ width: 3000, height: 4000 })
  await addCard(a, { name: 'Night Gardener', picture })
  await openSettings(a)
  await expectSyncStatus(a, 'Offline, 1 change waiting')
  await expectAccessible(a)
  expect(await hashesOfOriginals(b)).toEqual([])

  await a.context().setOffline(false)
  const tile = control(b, /^Night Gardener,/)
  await expect(tile.locator('img')).toBeVisible(A_MINUTE)
  expect(await hashesOfOriginals(b)).toEqual([sha256(picture.buffer)])
  await expectSyncStatus(a, 'Up to date')
})

test('sync is off at first, and the server hears nothing until a device is paired', async ({
  page,
  addresses,
}) => {
  const asked: string[] = []
  page.on('request', (request) => asked.push(new URL(request.url()).origin))
  await addCard(page, { name: 'Sun' })
  await openSettings(page)
  await expect(syncSwitch(page)).not.toBeChecked()
  await expectSyncStatus(page, 'Off')

  await syncSwitch(page).click()
  await expectSyncStatus(page, 'Not paired')
  await expect(field(page, 'Server address')).toHaveValue(
    addresses.syncServer.url,
  )
  await expectAccessible(page)
  expect(asked).not.toContain(addresses.syncServer.url)

  await getPairingCode(page)
  expect(asked).toContain(addresses.syncServer.url)
  await page.reload()
  await expectSyncStatus(page, 'Up to date')
})

test('a wrong address or code says why, and a code is taken however it is typed', async ({
  page: a,
  secondPage: b,
  browserErrors,
}) => {
  browserErrors.allow(/\/pair\/join/)
  await turnSyncOn(a)
  const code = await getPairingCode(a)

  await turnSyncOn(b, 'http://sync.example.com')
  await expect(shownText(b, 'starts with https://')).toBeVisible()
  await expect(control(b, 'Pair another device')).toBeHidden()
  await control(b, 'Keep the old one').click()

  await join(b, 'ABC')
  await expect(shownText(b, 'ten letters and digits')).toBeVisible()
  await join(b, 'ABCDE-FGHJK')
  await expect(shownText(b, 'That code is wrong')).toBeVisible()
  await expect(field(b, 'Pairing code')).toHaveValue('ABCDE-FGHJK')
  await expectAccessible(b)

  await join(b, ` ${code.toLowerCase().replace('-', ' ')} `)
  await expectSyncStatus(b, 'Up to date')
})

test('a picture that has not arrived is “Image syncing”, and “Image missing” with sync off', async ({
  page: a,
  secondPage: b,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_FAILED.*\/images\//)
  await pairDevices(a, b)
  await a.context().route('**/images/*', (route) => route.abort())
  await addCard(a, { name: 'Sun' })
  await expectSyncStatus(b, '1 picture still to come')
  await goToDeck(b)
  await expect(shownText(b, 'Image syncing')).toBeVisible()

  await openSettings(b)
  await syncSwitch(b).click()
  await goToDeck(b)
  await expect(shownText(b, 'Image missing')).toBeVisible()

  await turnSyncOn(b)
  await goToDeck(b)
  await control(b, /^Sun,/).click()
  await expect(control(b, 'Add note')).toBeVisible()
  await expect(shownText(b, 'Image syncing')).toBeVisible()
  await a.context().unrouteAll()
  await openSettings(a)
  await control(a, 'Sync now').click()
  await expect(shownText(b, 'Image syncing')).toBeHidden(A_MINUTE)
  expect(await hashesOfOriginals(b)).toEqual(await hashesOfOriginals(a))
})

test('changes that arrive disturb neither a note nor a form that is being typed', async ({
  page: a,
  secondPage: b,
}) => {
  async function rename(name: string) {
    await control(a, 'Edit').click()
    await field(a, 'Name').fill(name)
    await control(a, 'Save').click()
  }
  await addCard(a, { name: 'Sun' })
  await pairDevices(a, b)
  for (const page of [a, b]) {
    await goToDeck(page)
    await control(page, /^Sun,/).click()
  }

  await control(b, 'Add note').click()
  await field(b, 'New note').pressSequentially('Half a ')
  await rename('Moon')
  await expect(b.getByRole('heading', { name: 'Moon' })).toBeVisible(A_MINUTE)
  await b.keyboard.type('thought')
  await expect(field(b, 'New note')).toHaveValue('Half a thought')
  await control(b, 'Save').click()

  await control(b, 'Edit').click()
  await field(b, 'I am one who…').pressSequentially('waits ')
  const pulled = b.waitForResponse(
    async (response) =>
      response.url().includes('/sync/pull') &&
      (await response.text()).includes('Star'),
    A_MINUTE,
  )
  await rename('Star')
  await pulled
  // The next pull begins only when that one has been stored.
  await b.waitForRequest('**/sync/pull*', A_MINUTE)
  await b.keyboard.type('up')
  await control(b, 'Save').click()
  for (const page of [b, a]) {
    await expect(shownText(page, 'waits up')).toBeVisible(A_MINUTE)
    await expect(page.getByRole('heading', { name: 'Star' })).toBeVisible()
  }
})

test('an unpaired device keeps its deck and asks to be paired again', async ({
  page: a,
  secondPage: b,
  browserErrors,
}) => {
  browserErrors.allow(/401/)
  await addCard(a, { name: 'Sun' })
  await pairDevices(a, b)
  await control(a, 'Devices and server').click()
  await expect(control(a, 'Unpair Browser')).toBeVisible()
  await expectAccessible(a)
  await control(a, 'Unpair Browser').click()
  await answer(a, 'Unpair')
  await expect(control(a, 'Unpair this device')).toBeVisible()
  await expect(control(a, 'Unpair Browser')).toBeHidden()

  await expectSyncStatus(b, 'Not paired')
  await expect(shownText(b, 'Pair again to go on syncing')).toBeVisible()
  await goToDeck(b)
  await expect(control(b, /^Sun,/)).toBeVisible()
})

test('erasing the server’s copy asks first, unpairs every device and leaves the decks', async ({
  page: a,
  secondPage: b,
  browserErrors,
}) => {
  browserErrors.allow(/401/)
  await addCard(a, { name: 'Sun' })
  await pairDevices(a, b)
  await control(a, 'Devices and server').click()
  await control(a, 'Erase the server’s copy').click()
  await answer(a, 'Erase')
  await expect(shownText(a, 'The server’s copy is erased')).toBeVisible()
  await control(a, 'Back to Settings').click()
  await expectSyncStatus(a, 'Off')
  await expectSyncStatus(b, 'Not paired')
  for (const page of [a, b]) {
    await goToDeck(page)
    await expect(control(page, /^Sun,/).locator('img')).toBeVisible()
  }
})

test('a paired device asks before it joins another deck or changes its server', async ({
  page: a,
  secondPage: b,
  addresses,
}) => {
  await addCard(a, { name: 'Sun' })
  await Promise.all([turnSyncOn(a), turnSyncOn(b)])
  const [code] = await Promise.all([getPairingCode(a), getPairingCode(b)])
  await control(b, 'Devices and server').click()
  await join(b, code)
  await answer(b, 'Join that deck')
  await expect(control(b, 'Unpair Browser')).toBeVisible()

  await field(b, 'Server address').fill(
    `localhost:${addresses.syncServer.port}`,
  )
  await control(b, 'Save address').click()
  await answer(b, 'Change server')
  await control(b, 'Back to Settings').click()
  await expectSyncStatus(b, 'Not paired')
  await goToDeck(b)
  await expect(control(b, /^Sun,/)).toBeVisible()
})
