import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mean, probit } from 'simple-statistics';
import { forecastDailyRevenue } from '../../domain/insights/forecastDailyRevenue.js';
import { backtestForecast } from '../support/backtestForecast.js';

const WEEK = [600, 600, 700, 800, 1400, 1600, 1100];

function generateSeries({ getLevel = () => 1, noise }) {
  const uniforms = fc.sample(fc.noBias(fc.integer({ min: 1, max: 9999 })), { seed: 7, numRuns: 700 });
  return uniforms.map(
    (uniform, dayIndex) => WEEK[dayIndex % 7] * getLevel(dayIndex) * Math.exp(noise * probit(uniform / 10_000)),
  );
}

function forecastEightWeekMean({ dailyRevenues }) {
  const recentDays = dailyRevenues.slice(-56);
  return WEEK.map((_, weekday) => ({ predictedRevenue: mean(recentDays.filter((_, index) => index % 7 === weekday)) }));
}

const VENUES = {
  steady: generateSeries({ noise: 0.15 }),
  growing: generateSeries({ noise: 0.15, getLevel: (dayIndex) => 1 + dayIndex / 700 }),
  seasonal: generateSeries({ noise: 0.25, getLevel: (dayIndex) => 1 + 0.2 * Math.sin((2 * Math.PI * dayIndex) / 365) }),
};

for (const [name, series] of Object.entries(VENUES)) {
  test(`a ${name} venue is forecast better than by the weekday's eight-week mean`, () => {
    assert.ok(backtestForecast(series).wape < backtestForecast(series, forecastEightWeekMean).wape);
  });

  test(`75% to 85% of a ${name} venue's days fall in the range`, () => {
    const { coverage } = backtestForecast(series);
    assert.ok(coverage >= 0.75 && coverage <= 0.85, `coverage is ${coverage}`);
  });
}

function predictWeek(dailyRevenues) {
  return forecastDailyRevenue({ dailyRevenues, horizonDays: 7 }).map(({ predictedRevenue }) =>
    Math.round(predictedRevenue),
  );
}

test('a weekday that is always closed is forecast as 0', () => {
  const week = [0, ...WEEK.slice(1)];
  assert.deepEqual(predictWeek([...week, ...week, ...week, ...week]), week);
});

test('a week of holiday does not lower the forecast', () => {
  assert.deepEqual(predictWeek([...WEEK, ...WEEK, ...WEEK, ...WEEK.map(() => 0)]), WEEK);
});

test('three weeks of history are too few', () => {
  assert.throws(() => predictWeek([...WEEK, ...WEEK, ...WEEK]), { reason: 'NOT_ENOUGH_HISTORY' });
});

test('two months after a hall doubles its sales, the forecast has caught up', () => {
  const series = generateSeries({ noise: 0.1, getLevel: (dayIndex) => (dayIndex < 644 ? 1 : 2) });
  const ratio = mean(predictWeek(series)) / (2 * mean(WEEK));
  assert.ok(ratio > 0.92 && ratio < 1.08, `forecast ÷ true level is ${ratio}`);
});
