export const validation = {
  required: 'Fill in this field.',
  tooLong: 'Use {{limit}} characters or fewer.',
  tooSmall: 'Enter {{limit}} or more.',
  tooLarge: 'Enter {{limit}} or less.',
  amount: 'Enter an amount in euros. Example: 310,000',
  wholeNumber: 'Enter a whole number. Example: 3',
  rate: 'Enter a percentage. Example: 10%',
  email: 'Enter one email address. Example: marie@example.org',
  phone: {
    tooShort: 'This number is too short. Example: +33 6 39 98 12 34',
    tooLong: 'This number is too long. Example: +33 6 39 98 12 34',
    invalid: 'Check this number, or add its country code. Example: +33 6 39 98 12 34',
  },
};
