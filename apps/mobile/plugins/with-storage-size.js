const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

// Android's default is 6 MB. A national network's cache takes about 15 MB, and
// twice that while it is being replaced.
const MEGABYTES = 200;

/** Raises the limit of AsyncStorage's database on Android. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter(({ key }) => key !== KEY),
      { type: 'property', key: KEY, value: String(MEGABYTES) },
    ];
    return mod;
  });
