module.exports = {
  ...require('../tailwind.config'),
  content: ['../src/**/*.{ts,tsx}', './preview/**/*.tsx'],
}
