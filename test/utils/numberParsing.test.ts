import { parseAmount, parseRate, parseWholeNumber } from '@/utils/numberParsing';

describe('parseAmount', () => {
  it.each(['310000', '310 000', '310.000', '310,000', '310 000,00 €', '310k'])(
    'reads %p as 310,000',
    (text) => {
      expect(parseAmount(text)).toBe(310_000);
    },
  );

  it.each(['€310,000', '€ 310.000,-', 'EUR 310,000.00', '310000 euros', '310 K€', "310'000", '310’000'])(
    'reads the currency and separators of %p',
    (text) => {
      expect(parseAmount(text)).toBe(310_000);
    },
  );

  it.each([
    ['a no-break space', '310\u00a0000\u00a0€'],
    ['a narrow no-break space', '310\u202f000'],
    ['direction marks', '\u202a310 000\u202c'],
    ['a line break', ' 310000\r\n'],
    ['full-width digits', '３１００００'],
  ])('reads pasted text with %s', (_description, text) => {
    expect(parseAmount(text)).toBe(310_000);
  });

  it.each(['1 250 000', '1.250.000', '1,250,000.00', '1.250.000,00', '1,25M', '1.25 M€', '1,250M', '1 250k'])(
    'reads %p as 1,250,000',
    (text) => {
      expect(parseAmount(text)).toBe(1_250_000);
    },
  );

  it.each([
    ['4999,49', 4_999],
    ['4999.50', 5_000],
    ['8,2k', 8_200],
  ])('rounds %p to %p whole euros', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each(['', '€', 'k', 'ask me', '-310000', '3e5', '31O000', '300-320k'])(
    'rejects %p, which is not an amount',
    (text) => {
      expect(parseAmount(text)).toBeNull();
    },
  );

  it.each(['310.0000', '31,00,00', '1.250,000', '310..000', '310 00', '310 0000', '300000 320000'])(
    'rejects the misplaced separator in %p',
    (text) => {
      expect(parseAmount(text)).toBeNull();
    },
  );
});

describe('parseRate', () => {
  it.each([
    ['2.5', 250],
    ['2,5 %', 250],
    ['2,5\u202f%', 250],
    ['70', 7_000],
    ['1', 100],
    ['100%', 10_000],
  ])('reads %p as %p basis points', (text, expected) => {
    expect(parseRate(text)).toBe(expected);
  });

  it.each([
    ['0.5', 5_000],
    ['0,1', 1_000],
    ['.07', 700],
  ])('reads %p as a fraction', (text, expected) => {
    expect(parseRate(text)).toBe(expected);
  });

  it('reads a value below 1 with a percent sign as a percentage', () => {
    expect(parseRate('0.5%')).toBe(50);
  });

  it.each(['', '%', 'half', '-5', '1/2', '2.5.1'])('rejects %p', (text) => {
    expect(parseRate(text)).toBeNull();
  });
});

describe('parseWholeNumber', () => {
  it.each(['3', ' 3 ', '03', '３'])('reads %p as 3', (text) => {
    expect(parseWholeNumber(text)).toBe(3);
  });

  it.each(['', '2.5', '2,5', '-1', '3 4', 'three'])('rejects %p', (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  });
});
