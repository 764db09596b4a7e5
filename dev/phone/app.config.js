const { version } = require('../../package.json');

// The native project is generated from the repository root. This root only serves JavaScript to it.
module.exports = {
  name: 'Raintree',
  slug: 'raintree',
  scheme: 'raintree',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  plugins: [],
};
