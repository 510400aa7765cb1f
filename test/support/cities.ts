// Copies of bundled GeoNames records, so that a test does not have to load the city list.
import type { City } from '../../src/domain/cities/city.ts';

export const BERLIN: City = {
  id: '2950159',
  name: 'Berlin',
  region: 'State of Berlin',
  country: 'DE',
  lat: 52.52,
  lon: 13.41,
  timeZone: 'Europe/Berlin',
};

export const DELHI: City = {
  id: '1273294',
  name: 'Delhi',
  region: 'Delhi',
  country: 'IN',
  lat: 28.65,
  lon: 77.23,
  timeZone: 'Asia/Kolkata',
};

export const LISBON: City = {
  id: '2267057',
  name: 'Lisbon',
  region: 'Lisbon',
  country: 'PT',
  lat: 38.72,
  lon: -9.13,
  timeZone: 'Europe/Lisbon',
};

export const LONDON: City = {
  id: '2643743',
  name: 'London',
  region: 'England',
  country: 'GB',
  lat: 51.51,
  lon: -0.13,
  timeZone: 'Europe/London',
};

export const LONGYEARBYEN: City = {
  id: '2729907',
  name: 'Longyearbyen',
  region: 'Svalbard',
  country: 'SJ',
  lat: 78.22,
  lon: 15.65,
  timeZone: 'Arctic/Longyearbyen',
};

export const MADRID: City = {
  id: '3117735',
  name: 'Madrid',
  region: 'Madrid',
  country: 'ES',
  lat: 40.42,
  lon: -3.7,
  timeZone: 'Europe/Madrid',
};

export const MOSCOW: City = {
  id: '524901',
  name: 'Moscow',
  region: 'Moscow',
  country: 'RU',
  lat: 55.75,
  lon: 37.62,
  timeZone: 'Europe/Moscow',
};

export const NEW_YORK: City = {
  id: '5128581',
  name: 'New York City',
  region: 'New York',
  country: 'US',
  lat: 40.71,
  lon: -74.01,
  timeZone: 'America/New_York',
};

export const OSLO: City = {
  id: '3143244',
  name: 'Oslo',
  region: 'Oslo',
  country: 'NO',
  lat: 59.91,
  lon: 10.75,
  timeZone: 'Europe/Oslo',
};

export const PORTLAND_MAINE: City = {
  id: '4975802',
  name: 'Portland',
  region: 'Maine',
  country: 'US',
  lat: 43.66,
  lon: -70.26,
  timeZone: 'America/New_York',
};

export const PORTLAND_OREGON: City = {
  id: '5746545',
  name: 'Portland',
  region: 'Oregon',
  country: 'US',
  lat: 45.52,
  lon: -122.68,
  timeZone: 'America/Los_Angeles',
};

export const REYKJAVIK: City = {
  id: '3413829',
  name: 'Reykjavík',
  region: 'Capital Region',
  country: 'IS',
  lat: 64.14,
  lon: -21.9,
  timeZone: 'Atlantic/Reykjavik',
};

export const TOKYO: City = {
  id: '1850147',
  name: 'Tokyo',
  region: 'Tokyo',
  country: 'JP',
  lat: 35.69,
  lon: 139.69,
  timeZone: 'Asia/Tokyo',
};

export const TROMSO: City = {
  id: '3133895',
  name: 'Tromsø',
  region: 'Troms',
  country: 'NO',
  lat: 69.65,
  lon: 18.96,
  timeZone: 'Europe/Oslo',
};

export const VORKUTA: City = {
  id: '1486910',
  name: 'Vorkuta',
  region: 'Komi',
  country: 'RU',
  lat: 67.5,
  lon: 64.05,
  timeZone: 'Europe/Moscow',
};

export const WELLINGTON: City = {
  id: '2179537',
  name: 'Wellington',
  region: 'Wellington Region',
  country: 'NZ',
  lat: -41.29,
  lon: 174.78,
  timeZone: 'Pacific/Auckland',
};
