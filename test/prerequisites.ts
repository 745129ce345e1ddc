import { spawnSync } from 'node:child_process'
import { findChromium } from '@tornleaf/dev/serve/chromium'
import { runCommand } from '@tornleaf/dev/serve/command'
import { createScratchDatabase } from './scratch-database'

runCommand(async () => {
  findChromium()
  if (spawnSync('unzip', ['-v']).error) {
    throw new Error('The tests check backups with unzip: install it first.')
  }
  const database = await createScratchDatabase()
  await database.drop()
})
