import { findChromium } from '@tornleaf/dev/serve/chromium'
import { runCommand } from '@tornleaf/dev/serve/command'
import { createScratchDatabase } from './scratch-database'

runCommand(async () => {
  findChromium()
  const database = await createScratchDatabase()
  await database.drop()
})
