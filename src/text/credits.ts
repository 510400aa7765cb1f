export interface Credit {
  label: string;
  url: `https://${string}`;
}

export const WEATHER_CREDIT: Credit = {
  label: 'Weather data by Open-Meteo.com',
  url: 'https://open-meteo.com/',
};

export const CREDITS: readonly Credit[] = [
  WEATHER_CREDIT,
  {
    label: 'Haze data by the Copernicus Atmosphere Monitoring Service (CAMS)',
    url: 'https://atmosphere.copernicus.eu/',
  },
  { label: 'Places by GeoNames', url: 'https://www.geonames.org/' },
  { label: 'Data licensed under CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
];
