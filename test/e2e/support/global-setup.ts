import { startPreview } from '../../preview'
import { createScratchDatabase } from '../../scratch-database'

export default async function globalSetup() {
  if (process.env.APP_URL) return

  const database = await createScratchDatabase()
  try {
    const stop = await startPreview(database.url)
    return () => stop().finally(database.drop)
  } catch (error) {
    await database.drop()
    throw error
  }
}
