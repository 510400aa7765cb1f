import { expect, test } from 'vitest';
import { createCityDemand } from './city-demand.ts';

function replayRequests(cityIdsByTime) {
  let currentTime = Date.parse('2027-09-23T00:00Z');
  const demand = createCityDemand(() => currentTime);
  for (const [time, cityIds] of Object.entries(cityIdsByTime)) {
    currentTime = Date.parse(time);
    for (const cityId of cityIds) demand.recordRequest(cityId);
  }
  return demand;
}

test('cities rank by their number of requests', () => {
  const demand = replayRequests({ '2027-09-23T12:05Z': ['a', 'b', 'c', 'c'] });

  expect(['a', 'b', 'c'].map((cityId) => demand.getRank(cityId).rank)).toEqual([3, 3, 1]);
});

test('with one request each, the city that is requested early in its quarter hour ranks first', () => {
  const demand = replayRequests({ '2027-09-23T12:09Z': ['a'], '2027-09-23T12:15:10Z': ['b'] });

  expect(['a', 'b'].map((cityId) => demand.getRank(cityId).rank)).toEqual([2, 1]);
});

test('a city with a single request is no longer active on the next day', () => {
  const demand = replayRequests({ '2027-09-23T12:05Z': ['a', 'b', 'b', 'b'], '2027-09-24T12:05Z': ['c'] });

  expect(demand.getRank('c')).toEqual({ rank: 2, activeCityCount: 2 });
});

test('a city with many requests is no longer active after 24 idle hours', () => {
  const demand = replayRequests({ '2027-09-23T12:05Z': Array(8).fill('a'), '2027-09-24T12:06Z': ['b'] });

  expect(demand.getRank('b')).toEqual({ rank: 1, activeCityCount: 1 });
});
