import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time/instant.ts';
import { createCityDemand } from './city-demand.ts';

test('cities rank by request count, and a tie goes to the one that was requested first', () => {
  const demand = createCityDemand(() => 0);

  ['a', 'b', 'c', 'c'].forEach(demand.recordRequest);

  expect(['a', 'b', 'c'].map((cityId) => demand.getRank(cityId).rank)).toEqual([2, 3, 1]);
});

test('a city with a single request is no longer active on the next day', () => {
  let time = 0;
  const demand = createCityDemand(() => time);
  ['a', 'b', 'b', 'b', 'b'].forEach(demand.recordRequest);

  time = DAY_MS;
  demand.recordRequest('c');

  expect(demand.getRank('c')).toEqual({ rank: 2, activeCityCount: 2 });
});
