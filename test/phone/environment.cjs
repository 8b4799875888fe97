const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// Node has these and phones don't. With them gone, a library that needs one fails here as it would there.
const GLOBALS = 'crypto WebAssembly ReadableStream CompressionStream DecompressionStream FinalizationRegistry';
const INTL = 'PluralRules RelativeTimeFormat ListFormat Segmenter DisplayNames Locale DurationFormat';

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { global } = this;
    for (const name of GLOBALS.split(' ')) delete global[name];
    for (const name of INTL.split(' ')) delete global.Intl[name];
    delete global.Intl.DateTimeFormat.prototype.formatRange;

    // What stands in for native code and the network runs out here, with all of Node.
    global.importInNode = name => import(name);
    global.fetch = (...request) => fetch(...request);
  }
};
