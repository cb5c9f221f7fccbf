const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${__dirname}/\\.cache/`),
].flat();

module.exports = withNativeWind(config, {
  input: './src/ui/global.css',
  configPath: './tailwind.config.ts',
  // The default of 14 would make every size an eighth smaller on a phone than on the web.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
