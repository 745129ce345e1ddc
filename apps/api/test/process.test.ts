import { spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import request from 'supertest'
import { MIB, aCard, startSpace, until } from './support/calls'
import { openDatabaseLine } from './support/database-line'
import { setUpFixture } from './support/fixture'

const fixture = setUpFixture()

/** Runs a command of the built server. */
function run(script, environment = {}) {
  const child = spawn(process.execPath, [join(__dirname, '../dist', script)], {
    env: {
      ...process.env,
      DATABASE_URL: fixture.databaseUrl,
      HOST: '',
      PORT: '0',
      ...environment,
    },
  })
  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]).then(
    ([[code], errors]) => ({ code, errors }),
  )
  fixture.afterTest(() => child.kill('SIGKILL') && ended)
  return { child, ended }
}

async function runServer() {
  const running = run('main.js')
  const [line] = await once(running.child.stdout, 'data')
  return { ...running, url: /http:\S+/.exec(line)[0] }
}

describe('the server ends with one line when', () => {
  async function expectFailure(environment, reason) {
    const { code, errors } = await run('main.js', environment).ended
    expect(code).toBe(1)
    expect(errors).toMatch(/^The sync server cannot start: .*\n$/)
    expect(errors).toMatch(reason)
  }

  it('a setting is missing', () =>
    expectFailure({ DATABASE_URL: '' }, 'DATABASE_URL must be'))

  it('the database does not answer', async () => {
    const line = await openDatabaseLine(fixture.databaseUrl)
    fixture.afterTest(line.close)
    line.cut()
    await expectFailure({ DATABASE_URL: line.url }, /terminated|ECONNRESET/)
  })

  it('its port is taken', async () => {
    const { url } = await fixture.serve()
    await expectFailure({ PORT: new URL(url).port }, 'already in use')
  })
})

it.each(['SIGTERM', 'SIGINT'])('exits cleanly on %s', async (signal) => {
  const { child, ended, url } = await runServer()
  await request(url).get('/health').expect(200)
  child.kill(signal)
  expect(await ended).toEqual({ code: 0, errors: '' })
})

it('lets an upload finish at shutdown, and clears away one that hangs', async () => {
  const { child, ended, url } = await runServer()
  const a = await startSpace(url)
  const finishing = a.beginUpload(randomBytes(2 * MIB), MIB)
  const hanging = a.beginUpload(randomBytes(2 * MIB), MIB)
  await fixture.untilCount('image_chunks', 2)

  child.kill('SIGTERM')
  await until(() =>
    request(url)
      .get('/health')
      .then(
        () => false,
        () => true,
      ),
  )

  expect(await finishing.finish()).toBe(200)
  expect(await hanging.outcome).toBe('cut off')
  expect(await ended).toEqual({ code: 0, errors: '' })
  expect(await fixture.query('select verified from images')).toEqual([
    { verified: true },
  ])
})

it('renews every space’s generation with one command, and changes no record', async () => {
  const { url } = await fixture.serve()
  const spaces = [await startSpace(url), await startSpace(url)]
  const card = aCard()
  for (const space of spaces) await space.push([card])

  expect(await run('renew-generations.js').ended).toEqual({
    code: 0,
    errors: '',
  })

  const generations = new Set()
  for (const space of spaces) {
    const { body } = await space.pull()
    expect(body.records).toEqual([card])
    generations.add(space.generation).add(body.generation)
  }
  expect(generations.size).toBe(4)
})
