// ESLint rules for code that runs on Hermes: the domain here, and the app.
const message = 'Hermes does not implement this API.';

// eslint-disable-next-line no-undef
module.exports = {
  'no-restricted-globals': ['error', { name: 'crypto', message }],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { property: 'localeCompare', message: 'localeCompare is slow on Hermes. Sort on a precomputed key.' },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Map', property: 'groupBy', message },
    { object: 'Array', property: 'fromAsync', message },
    ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
      object: 'Intl',
      property,
      message,
    })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
      message: 'Hermes does not implement iterator helpers.',
    },
    {
      selector: 'Property[key.name="notation"][value.value="compact"]',
      message: 'Hermes on iOS has no compact notation.',
    },
  ],
};
