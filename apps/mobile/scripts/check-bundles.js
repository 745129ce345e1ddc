// Runs after `expo export`, and fails the build unless both phone bundles are fit to ship.
const { readFileSync } = require('node:fs')
const path = require('node:path')

const DIST = path.join(__dirname, '../dist')
const HERMES_MAGIC = 'c61fbc03c103191f'
// A source map names each file from the root of the repository.
const ENTRY = '/apps/mobile/index.tsx'
const NOT_FOR_SHIPPING =
  /^\/(dev|test)\/|^\/(apps|packages)\/.*\/(__tests__|test)\//

const read = (file) => readFileSync(path.join(DIST, file))

function faultsOf(bundle) {
  const { sources } = JSON.parse(read(`${bundle}.map`))
  const faults = sources
    .filter((source) => NOT_FOR_SHIPPING.test(source))
    .map((source) => `holds ${source}`)
  if (!sources.includes(ENTRY)) faults.push(`has a source map without ${ENTRY}`)
  if (read(bundle).toString('hex', 0, 8) !== HERMES_MAGIC)
    faults.push('is not Hermes bytecode')
  return faults
}

const { fileMetadata } = JSON.parse(read('metadata.json'))
for (const platform of ['ios', 'android']) {
  const faults = faultsOf(fileMetadata[platform].bundle)
  for (const fault of faults) console.error(`The ${platform} bundle ${fault}.`)
  if (faults.length > 0) process.exitCode = 1
  else console.log(`The ${platform} bundle holds nothing from dev/ or test/.`)
}
