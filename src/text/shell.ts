export const SCREEN_TITLES = { today: 'Today', cities: 'Cities', history: 'History', settings: 'Settings' };

export const DISCLAIMER = 'Forecasts are guidance only.\nCheck local conditions before you go out.';

export const TRY_AGAIN = 'Try again';

export const ERROR_TEXT = {
  title: 'Something went wrong',
  body: 'Your cities, settings and alerts are safe.',
  clearAndRetry: 'Clear cached data and try again',
};
