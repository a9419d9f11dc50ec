export const SECTION_COUNT = 2;
const STEP_MULTIPLES = [1, 1.5, 2, 3, 4, 5, 6, 8, 10, 15, 20];
const MIN_STEP_CENTS = 1000;
const MAX_LABEL_COUNT = 4;

/** `{ minCents, stepCents }`: round steps such that SECTION_COUNT sections contain zero and all of `values`. */
export function getAxisScale(values) {
  const lowCents = Math.min(0, ...values);
  const highCents = Math.max(0, ...values);
  const roughStep = Math.max((highCents - lowCents) / SECTION_COUNT, MIN_STEP_CENTS);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  return STEP_MULTIPLES.map((multiple) => {
    const stepCents = multiple * magnitude;
    return { stepCents, minCents: Math.floor(lowCents / stepCents) * stepCents };
  }).find(({ minCents, stepCents }) => minCents + SECTION_COUNT * stepCents >= highCents);
}

/** A short axis label: 800, 1.6k or 2M, and 1.6万 in Chinese. Hermes has no compact number format. */
export function formatAxisCents(cents, language) {
  const units =
    language === 'zh'
      ? [[1e4, '万']]
      : [
          [1e6, 'M'],
          [1e3, 'k'],
        ];
  const amount = Math.abs(cents) / 100;
  const [size, suffix] = units.find(([unitSize]) => amount >= unitSize) ?? [1, ''];
  return `${cents < 0 ? '−' : ''}${Number((amount / size).toFixed(1))}${suffix}`;
}

/** The indexes, evenly spaced from the first, of the points that get a label. */
export function listLabelIndexes(pointCount) {
  const step = Math.ceil(pointCount / MAX_LABEL_COUNT);
  return Array.from({ length: Math.ceil(pointCount / step) }, (_, index) => index * step);
}
