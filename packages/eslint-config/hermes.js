// Node and Chromium have all of these, so no test would notice them missing on a phone.
const message = 'Hermes does not have this.'

const missingMethods = ['toSorted'].map((property) => ({ property, message }))

const missingStatics = [
  'Object.groupBy',
  'Map.groupBy',
  'Array.fromAsync',
  'Intl.Segmenter',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.ListFormat',
  'Intl.DisplayNames',
  'Intl.Locale',
  'globalThis.crypto',
].map((name) => {
  const [object, property] = name.split('.')
  return { object, property, message }
})

const misleading = [
  {
    property: 'throwIfAborted',
    message: "React Native's AbortSignal does not have this.",
  },
  ...['toLocaleLowerCase', 'toLocaleUpperCase'].map((property) => ({
    property,
    message: 'The result differs on a Turkish phone.',
  })),
]

const iteratorHelper =
  'CallExpression[callee.property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
  '[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]'

export function hermes(tests) {
  return {
    files: ['{apps/mobile,packages/schemas}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        ...missingMethods,
        ...missingStatics,
        ...misleading,
      ],
      'no-restricted-globals': [
        'error',
        ...[
          'Buffer',
          'crypto',
          'Iterator',
          'WebAssembly',
          'document',
          'localStorage',
        ].map((name) => ({ name, message })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: iteratorHelper,
          message: 'Hermes has no iterator helpers.',
        },
      ],
    },
  }
}
