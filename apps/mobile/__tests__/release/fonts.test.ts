import { execFileSync } from 'node:child_process'
import path from 'node:path'
import { FONTS } from '@/lib/theme'

// NativeWind's preset differs on a phone, so a browser shows nothing of this.
test('On a phone, every font class names its bundled font', () => {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  )
  const rules = css.matchAll(/\.font-([\w-]+) \{\s*font-family: ([^;\n]+)/g)

  expect(
    Object.fromEntries(Array.from(rules, ([, name, family]) => [name, family])),
  ).toEqual(FONTS)
})
