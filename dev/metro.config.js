const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const config = getDefaultConfig(__dirname)

// SQLite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm')

// An optimised build inlines these values, and Metro's cache does not notice a change.
if (process.env.NODE_ENV === 'production') {
  config.cacheVersion = [
    process.env.EXPO_PUBLIC_API_URL,
    process.env.EXPO_PUBLIC_PRINT_HELPER_URL,
  ].join()
}

module.exports = withNativeWind(config, {
  input: require.resolve('@tornleaf/mobile/global.css'),
  disableTypeScriptGeneration: true,
})
