const { version } = require('../../package.json');

module.exports = {
  name: 'Raintree',
  slug: 'raintree-preview',
  scheme: 'raintree',
  version,
  platforms: ['web'],
  web: { output: 'single' },
};
