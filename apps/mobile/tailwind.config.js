const path = require('node:path')
const plugin = require('tailwindcss/plugin')
const { FONTS, PALETTES } = require('./lib/theme.ts')

function mapEntries(object, toEntry) {
  return Object.fromEntries(Object.entries(object).map(toEntry))
}

// Bare channels, so that a class can add an opacity: bg-primary/10.
function variablesOf(palette) {
  return mapEntries(palette, ([name, hex]) => [
    `--${name}`,
    hex
      .match(/\w\w/g)
      .map((channel) => parseInt(channel, 16))
      .join(' '),
  ])
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the browser entry builds from another folder.
  content: [path.join(__dirname, '{app,components}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      // Only an extension wins over the system fonts that the preset adds on a phone.
      fontFamily: FONTS,
      colors: {
        ...mapEntries(PALETTES.light, ([name]) => [
          name,
          `rgb(var(--${name}) / <alpha-value>)`,
        ]),
        // Tailwind's reset paints placeholders this grey, whose own value is too faint to read.
        gray: { 400: 'rgb(var(--muted-foreground))' },
      },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variablesOf(PALETTES.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': variablesOf(PALETTES.dark),
        },
      }),
    ),
  ],
}
