export const WELCOME_TEXT = {
  title: 'Know when the light is worth it.',
  body: 'Sunrise and sunset scores for photographers.\nNo account, and no data collected.',
  useLocation: 'Use my location',
  chooseCity: 'Choose a city',
  privacy: 'Your location only finds the nearest city.\nIt is never stored or sent.',
};
