import { NUMBER, readCardinal, readNumber, splitNumber } from './numberWords';
import { defineTokenClass, parseTable, TOKEN_END } from './tokenClass';

/** The singular and plural of each unit, then of its hundredth. */
const CURRENCIES = parseTable(`$ dollar|dollars|cent|cents, £ pound|pounds|penny|pence,
  € euro|euros|cent|cents, ₹ rupee|rupees|paisa|paise, ¥ yen|yen, ₩ won|won, ₽ ruble|rubles,
  ₦ naira|naira, ₱ peso|pesos, ₺ lira|lira, ₪ shekel|shekels, ₫ dong|dong, ฿ baht|baht,
  ₿ bitcoin|bitcoin, chf franc|francs`);
const SIGN_BY_CURRENCY_CODE = parseTable('usd $, aud $, cad $, gbp £, eur €, inr ₹, rs ₹, jpy ¥');
const CURRENCY = `(${[...CURRENCIES.keys(), ...SIGN_BY_CURRENCY_CODE.keys()].join('|').replace('$', '\\$')})`;

const MAGNITUDES =
  parseTable(`k thousand, m million, mn million, mil million, b billion, bn billion,
  thousand thousand, million million, billion billion, trillion trillion, lakh lakh, crore crore`);
const AMOUNT = `(${NUMBER})(?: ?(${[...MAGNITUDES.keys()].join('|')})${TOKEN_END})?`;

/** A name without "|" has a regular plural. */
const UNITS = parseTable(`mm millimeter, cm centimeter, m meter, km kilometer, mi mile, yd yard,
  ft foot|feet, in inch|inches, mg milligram, g gram, kg kilogram, kgs kilogram, lb pound,
  lbs pound, oz ounce, ml milliliter, l liter, tsp teaspoon, tbsp tablespoon, ms millisecond,
  s second, sec second, secs second, min minute, mins minute, h hour, hr hour, hrs hour, wk week,
  wks week, yr year, yrs year, yo year old|year old, mph mile an hour|miles an hour,
  km/h kilometer an hour|kilometers an hour, kph kilometer an hour|kilometers an hour,
  kb kilobyte, mb megabyte, gb gigabyte, tb terabyte, kw kilowatt, kcal calorie, cal calorie,
  ° degree, °c degree Celsius|degrees Celsius, °f degree Fahrenheit|degrees Fahrenheit,
  % percent|percent, ¢ cent, p penny|pence, pts point, x time`);
const UNIT = [...UNITS.keys()]
  .sort((first, second) => second.length - first.length)
  .join('|')
  .replace(/°(?=[cf])/g, '° ?');

/** A unit is singular after an article: "a 10 min walk". */
const ARTICLE_PATTERN = /\ban? $/i;

function readPrice(
  currency: string,
  typedAmount: string,
  magnitude: string,
  before: string,
): string {
  const code = currency.toLowerCase();
  const [unit, pluralUnit, subunit, subunits] = (
    CURRENCIES.get(SIGN_BY_CURRENCY_CODE.get(code) ?? code) ?? ''
  ).split('|');
  const units = ARTICLE_PATTERN.test(before) ? unit : pluralUnit;
  // No price has three decimals, so that full stop separates thousands.
  const amount = magnitude ? typedAmount : typedAmount.replace(/^([1-9]\d{0,2})\.(\d{3})$/, '$1$2');
  const { integer, fraction } = splitNumber(amount);
  if (magnitude || fraction.length > (subunit ? 2 : 0)) {
    return `${readNumber(amount)} ${MAGNITUDES.get(magnitude.toLowerCase()) ?? ''} ${units}`;
  }
  const subunitCount = Number(fraction.padEnd(2, '0'));
  if (Number(integer) === 0 && subunitCount > 0) {
    return `${readCardinal(subunitCount)} ${subunitCount === 1 ? subunit : subunits}`;
  }
  const integerWords = readNumber(fraction ? amount.slice(0, -fraction.length - 1) : amount);
  return `${integerWords} ${integer === '1' ? unit : units} ${subunitCount ? readCardinal(subunitCount) : ''}`;
}

function readUnit(symbol: string, isSingular: boolean): string {
  const [singular, plural = `${singular}s`] = (
    UNITS.get(symbol.toLowerCase().replace(' ', '')) ?? ''
  ).split('|');
  return isSingular ? singular : plural;
}

/** Returns false for "5 in a row", "5G", "the 80s" and "1080p". */
function isMeasure(amount: string, space: string, symbol: string): boolean {
  if (/^(in|s|p|x|yo)$/i.test(symbol) && space) return false;
  if (symbol === 's') return !/^(\d\d)?[2-9]0$|^\d{3}0$|^100$/.test(amount);
  if (symbol === 'p') return amount.length <= 2;
  return !/^[GHMPS]$/.test(symbol);
}

export const QUANTITY_TOKENS = [
  defineTokenClass(
    String.raw`(?:(?:us|a|ca?|nz)(?=\$))?${CURRENCY}(?:(?<=rs)\.)? ?(?:(${NUMBER})[-–]\1?)?${AMOUNT}`,
    ([, currency, minimum, amount, magnitude], { before }) =>
      `${minimum && `${readNumber(minimum)} to`} ${readPrice(currency, amount, magnitude, before)}`,
  ),
  defineTokenClass(
    String.raw`${AMOUNT} ?${CURRENCY}(?!\p{L}|\d)`,
    ([, amount, magnitude, currency], { before }) => readPrice(currency, amount, magnitude, before),
  ),
  defineTokenClass(
    String.raw`([1-8]) ?(?:'|ft) ?(1[01]|\d)(?!\d)(?:''|"| ?in${TOKEN_END})?`,
    ([, feet, inches]) => `${readCardinal(feet)} foot ${readCardinal(inches)}`,
  ),
  defineTokenClass(`(${NUMBER})(''|"|')${TOKEN_END}`, ([, amount, mark], { before }) => {
    const isClosingQuote = new RegExp(String.raw`(^|\s)${mark}`).test(before);
    return isClosingQuote
      ? null
      : `${readNumber(amount)} ${readUnit(mark === "'" ? 'ft' : 'in', amount === '1')}`;
  }),
  defineTokenClass(
    `(${NUMBER})(k|m|bn)${TOKEN_END}`,
    ([, amount, magnitude], { before, after }) => {
      const isRace = /\b(a|the|my|your|first|ran|run) $/i.test(before) && /^(5|10)$/.test(amount);
      const isLength =
        magnitude === 'm' && !/^ (people|views|followers|likes|users|subscribers)\b/i.test(after);
      return isRace || isLength
        ? null
        : `${readNumber(amount)} ${MAGNITUDES.get(magnitude.toLowerCase())}`;
    },
  ),
  defineTokenClass(
    `(${NUMBER})( ?)(${UNIT})(?:${TOKEN_END}|(?<=%))`,
    ([, amount, space, symbol], { before }) =>
      isMeasure(amount, space, symbol)
        ? `${readNumber(amount)} ${readUnit(symbol, amount === '1' || ARTICLE_PATTERN.test(before))}`
        : null,
  ),
  defineTokenClass(
    `/(${UNIT}|hour|day|night|week|month|year|person)${TOKEN_END}`,
    ([, symbol], { before }) =>
      /\d\S*$/.test(before)
        ? `per ${UNITS.has(symbol.toLowerCase()) ? readUnit(symbol, true) : symbol}`
        : null,
  ),
];
