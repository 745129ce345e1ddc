// For tests that run the app's source, and the server's beside it, under Node.
module.exports = {
  '\\.ts$': [
    'ts-jest',
    {
      tsconfig: {
        module: 'commonjs',
        moduleResolution: 'node10',
        customConditions: null,
        target: 'es2022',
        isolatedModules: true,
        esModuleInterop: true,
        // Nest injects by these.
        experimentalDecorators: true,
        emitDecoratorMetadata: true,
      },
      diagnostics: false,
    },
  ],
}
