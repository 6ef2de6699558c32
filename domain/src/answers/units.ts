export interface Unit {
  /** What it measures. For a word that is no known unit, such as "apples", the word itself. */
  measures: string;
  /** Its size among the units that measure the same. Null for an unknown word. */
  size: number | null;
}

const TABLE: Record<string, Record<string, number>> = {
  length: {
    'mm millimeter millimetre': 0.001,
    'cm centimeter centimetre': 0.01,
    'm meter metre': 1,
    'km kilometer kilometre': 1000,
    'in inch inches': 0.0254,
    'ft foot feet': 0.3048,
    'yd yard': 0.9144,
    'mi mile': 1609.344,
  },
  'length^3': { 'ml milliliter millilitre': 1e-6, 'l liter litre': 1e-3 },
  'length/time': { mph: 0.44704, 'kph kmh': 1 / 3.6 },
  mass: {
    'mg milligram': 0.001,
    'g gram': 1,
    'kg kilo kilogram': 1000,
    'oz ounce': 28.349523125,
    'lb pound': 453.59237,
  },
  time: {
    'ms millisecond': 0.001,
    's sec second': 1,
    'min minute': 60,
    'h hr hour': 3600,
    day: 86_400,
    week: 604_800,
  },
  months: { month: 1, 'yr year': 12 },
  money: { 'dollar usd euro eur': 1, 'cent ¢': 0.01 },
  angle: { 'deg degree': 1, 'rad radian': 180 / Math.PI },
  celsius: { celsius: 1 },
  fahrenheit: { fahrenheit: 1 },
  force: { 'n newton': 1, kn: 1000 },
  energy: { 'j joule': 1, 'kj kilojoule': 1000, cal: 4.184, kcal: 4184, kwh: 3.6e6 },
  power: { 'w watt': 1, 'kw kilowatt': 1000 },
  pressure: { 'pa pascal': 1, kpa: 1000, atm: 101_325 },
  frequency: { 'hz hertz': 1, khz: 1000 },
  voltage: { 'v volt': 1 },
  current: { 'a amp ampere': 1 },
  resistance: { 'ω ohm': 1 },
  amount: { 'mol mole': 1, mmol: 0.001 },
};

const UNITS = new Map(
  Object.entries(TABLE).flatMap(([measures, sizes]) =>
    Object.entries(sizes).flatMap(([names, size]) =>
      names.split(' ').map((name) => [name, { measures, size }] as const),
    ),
  ),
);

/** Reads "kg", "square feet", "m/s^2" or "apples". */
export function unitOf(written: string): Unit {
  const words = written.toLowerCase().replace(/[{}.]/g, '').trim();
  const [above, below, ...more] = words.split(/\s*\/\s*| per /).map(knownUnit);
  if (above && below === undefined) return above;
  if (!above || !below || more.length > 0) return { measures: words.replace(/s$/, ''), size: null };
  return { measures: `${above.measures}/${below.measures}`, size: above.size / below.size };
}

function knownUnit(words: string): { measures: string; size: number } | null {
  const [name = '', power] = words
    .replace(/^degrees? (?=celsius|fahrenheit)/, '')
    .replace(/^(?:square|sq) (.+)|^(.+) squared$/, '$1$2^2')
    .replace(/^(?:cubic|cu) (.+)|^(.+) cubed$/, '$1$2^3')
    .split(/\s*\^?(\d)$/);
  const unit = UNITS.get(name) ?? (name.length > 2 ? UNITS.get(name.replace(/s$/, '')) : undefined);
  if (!unit || !power) return unit ?? null;
  return { measures: `${unit.measures}^${power}`, size: unit.size ** Number(power) };
}
