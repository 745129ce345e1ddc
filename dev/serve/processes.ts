import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { setTimeout as delay } from 'node:timers/promises'
import type { Stop } from './listen'

export interface Script {
  /** Names the script in an error. */
  title: string
  /** A JavaScript file and its arguments. No shell stands between, so a signal reaches it. */
  args: string[]
  cwd: string
  env?: Record<string, string>
}

// A script's own forks inherit this, Tailwind's watcher among them.
const END_WITH_PARENT = ['--require', require.resolve('./end-with-parent.js')]

function start({ args, cwd, env }: Script) {
  return spawn(process.execPath, [...END_WITH_PARENT, ...args], {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  })
}

/** Runs a script to its end. Its output is shown only if it fails. */
export async function runScript(script: Script): Promise<void> {
  const child = start(script)
  let output = ''
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text))
  }
  await once(child, 'close')
  if (child.exitCode !== 0)
    throw new Error(`${script.title} failed:\n${output}`)
}

function answers(url: string): Promise<boolean> {
  return fetch(url).then(
    ({ ok }) => ok,
    () => false,
  )
}

/** Starts a server, and resolves once the address answers. */
export async function startServerScript(
  script: Script,
  readyUrl: string,
): Promise<Stop> {
  const child = start(script)
  child.stdout.pipe(process.stdout)
  child.stderr.pipe(process.stderr)

  while (!(await answers(readyUrl))) {
    if ((child.exitCode ?? child.signalCode) !== null)
      throw new Error(`${script.title} did not start.`)
    await delay(200)
  }
  child.on('exit', () => {
    if (!child.killed) console.error(`${script.title} has stopped.`)
  })
  return async () => {
    if (child.kill()) await once(child, 'exit')
  }
}
