// From the screens down. A layer may import any layer below its own row.
const ROWS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['store'],
  ['export', 'sync'],
  ['data'],
  ['lib'],
]
const LAYERS = ROWS.flat()

const inApp = (folder) => `./apps/mobile/${folder}`

const downwardsOnly = ROWS.flatMap((row, depth) =>
  row.map((layer) => ({
    target: inApp(layer),
    from: [...ROWS.slice(0, depth + 1).flat(), 'device']
      .filter((other) => other !== layer)
      .map(inApp),
    message: `Imports run one way: ${ROWS.map((each) => each.join(', ')).join(' → ')}. Only an entry point imports device.`,
  })),
)

const zones = [
  ...downwardsOnly,
  {
    target: inApp('device'),
    from: LAYERS.filter((layer) => layer !== 'lib').map(inApp),
    message: 'device holds no rules, so it imports only lib and schemas.',
  },
  {
    target: ['./apps', './packages'],
    from: ['./dev', './test'],
    message: 'Shipped code never imports dev/ or test/.',
  },
  { target: ['./apps/api', './packages'], from: './apps/mobile' },
  { target: ['./apps/mobile', './packages'], from: './apps/api' },
]

const LUCIDE_ROOT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message:
    'The root bundles every icon. Import lucide-react-native/icons/<name>.',
}

export function layers(root, tests) {
  return [
    {
      files: ['{apps,packages}/**/*.{ts,tsx}'],
      ignores: tests,
      rules: {
        'import/no-restricted-paths': ['error', { basePath: root, zones }],
        'no-restricted-imports': ['error', { paths: [LUCIDE_ROOT] }],
      },
    },
    {
      files: ['apps/mobile/{data,export,sync}/**/*.ts'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                regex: '^(@?expo|react)($|[-/])',
                message: 'data, export and sync run under Node too.',
              },
            ],
          },
        ],
      },
    },
  ]
}
