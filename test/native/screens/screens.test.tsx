// One file, because Jest loads React Native and every screen again for each file.
import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { snapshotsAtom } from '../../../src/state/atoms/stored.ts';
import { TROMSO } from '../../support/cities.ts';
import { SCORE_100 } from '../../support/responses.ts';
import { preparePorts, pressControl, renderApp } from './render-app.tsx';

const TAB_ROLE = Platform.select({ ios: 'button', android: 'tab' });
const SUNSET_ALERT_TIMES = ['2027-09-23T18:33+01:00', '2027-09-24T18:33+01:00'].map(Date.parse);

function expectAlertTimes({ scheduler }, expectedTimes) {
  return waitFor(() => expect(scheduler.listPending().map(({ fireAt }) => fireAt)).toEqual(expectedTimes));
}

let consoleError;

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  const { calls } = consoleError.mock;
  consoleError.mockRestore();
  expect(calls).toEqual([]);
});

describe('the first run', () => {
  test('leads from a chosen city to Today', async () => {
    await renderApp(await preparePorts({ city: null }));

    await pressControl('button', 'Choose a city');
    await fireEvent.changeText(await screen.findByTestId('city-search'), 'Lisbon');
    await pressControl('button', /^Lisbon, Portugal/);

    expect(await screen.findByTestId('photo-score')).toHaveTextContent('80');
  });

  test("leads from the device's position to Today", async () => {
    const ports = await preparePorts({ city: null });
    ports.locator.position = { lat: TROMSO.lat + 0.09, lon: TROMSO.lon };
    await renderApp(ports);

    await pressControl('button', 'Use my location');

    expect(await screen.findByRole('button', { name: 'Tromsø, change city' })).toBeVisible();
  });
});

describe('Today', () => {
  test('shows the event, its ratings and the current conditions', async () => {
    await renderApp(await preparePorts());

    expect(await screen.findByTestId('focus-card')).toHaveTextContent(/Sunset today.*19:33.*82.*18:48–20:03/);
    expect(await screen.findByLabelText('Dramatic Sky, 78 of 100, Good')).toBeVisible();
    expect(await screen.findByTestId('current-conditions')).toHaveTextContent(/18°C.*40%.*16 km/);
  });

  test('shows the sky colour, the light and the week', async () => {
    await renderApp(await preparePorts({ stub: { details: { cloud: { low: 0, mid: 0, high: 60 } } } }));

    expect(await screen.findByLabelText(/low 0%, mid 0%, high 60%/)).toBeVisible();
    expect(await screen.findByLabelText(/^Light timeline/)).toBeVisible();
    expect(await screen.findAllByTestId('outlook-event')).toHaveLength(14);
  });

  test('loads a new forecast on pull to refresh', async () => {
    const ports = await preparePorts();
    await renderApp(ports);
    const { refreshControl } = (await screen.findByTestId('today')).props;
    ports.weather.stub = { conditions: SCORE_100 };

    await act(() => refreshControl.props.onRefresh());

    expect(await screen.findByLabelText('Photography score, 100 of 100, Great')).toBeVisible();
  });

  test('shows a toast and the banner when a refresh fails offline', async () => {
    const ports = await preparePorts();
    await renderApp(ports);
    ports.weather.failure = 'offline';

    await pressControl('button', 'Refresh forecast');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(await screen.findByText('Offline · updated 15:40')).toBeVisible();
  });

  test('shares the focus event', async () => {
    const ports = await preparePorts();
    await renderApp(ports);

    await pressControl('button', 'Share this sunset');

    expect(ports.sharer.sharedTexts).toEqual([
      'Sunset in Lisbon, Thu 23 Sep at 19:33 · score 82 Good · shooting window 18:48–20:03',
    ]);
  });
});

test('Cities shows the selected city and the scores of a saved one', async () => {
  await renderApp(await preparePorts({ settings: { savedCities: [TROMSO] } }));

  await pressControl(TAB_ROLE, 'Cities');

  expect(await screen.findByLabelText('Lisbon, Portugal, selected')).toBeVisible();
  expect(await screen.findByLabelText(/^Tromsø.*Sunset today at 19:33, 82/)).toBeVisible();
});

describe('History', () => {
  beforeEach(async () => {
    await renderApp(await preparePorts());
    await pressControl(TAB_ROLE, 'History');
  });

  test('shows 7 days and 14 bars', async () => {
    expect(await screen.findAllByLabelText(/Sunset 19:33, 82 of 100/)).toHaveLength(7);
    await fireEvent(screen.getByTestId('history-plot'), 'layout', {
      nativeEvent: { layout: { width: 286 } },
    });
    expect(await screen.findAllByTestId('history-bar')).toHaveLength(14);
  });

  test('expands the ratings of a day', async () => {
    await pressControl('button', /^Wednesday 22 September/);

    expect(await screen.findByLabelText('Sunset Soft Light, 58 of 100, Fair')).toBeVisible();
  });
});

describe('Settings', () => {
  const settings = { sunsetAlertOn: true };

  test('switching an alert on schedules it', async () => {
    const ports = await preparePorts();
    await renderApp(ports, '/settings');

    await pressControl('switch', 'Sunset alert');

    await expectAlertTimes(ports, SUNSET_ALERT_TIMES);
    expect(await screen.findByText('Next alert: Sunset today, 18:33')).toBeVisible();
  });

  test('switching an alert off cancels it', async () => {
    const ports = await preparePorts({ settings });
    await renderApp(ports, '/settings');
    await expectAlertTimes(ports, SUNSET_ALERT_TIMES);

    await pressControl('switch', 'Sunset alert');

    await expectAlertTimes(ports, []);
  });

  test.each([
    ['above the score cancels the alerts', 70, 85, []],
    ['below the score schedules the alerts', 85, 80, SUNSET_ALERT_TIMES],
  ])('sliding the threshold %s', async (_name, sunsetThreshold, newThreshold, expectedTimes) => {
    const ports = await preparePorts({ settings: { ...settings, sunsetThreshold } });
    await renderApp(ports, '/settings');

    const slider = within(await screen.findByLabelText('Sunset threshold')).getByTestId('slider');
    await fireEvent(slider, 'slidingComplete', newThreshold);

    await expectAlertTimes(ports, expectedTimes);
  });

  test('a screen reader steps the threshold by 5', async () => {
    await renderApp(await preparePorts({ settings }), '/settings');
    const slider = await screen.findByLabelText('Sunset threshold');

    await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    await waitFor(() => expect(slider).toHaveAccessibilityValue({ text: '75' }));
  });

  test('warns when the night-before channel is blocked', async () => {
    const ports = await preparePorts({ settings: { nightBeforeNoticeOn: true } });
    ports.scheduler.access.isNightBeforeBlocked = true;

    await renderApp(ports, '/settings');

    expect(await screen.findByText("Night-before notices can't reach you")).toBeVisible();
  });

  test('a refused permission shows "Notifications off" and leaves the switch usable', async () => {
    const ports = await preparePorts();
    ports.scheduler.promptAnswer = 'denied';
    await renderApp(ports, '/settings');

    await pressControl('switch', 'Sunset alert');

    expect(await screen.findByText('Notifications off')).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Sunset alert', checked: true })).toBeEnabled();
  });

  test('a button opens system settings', async () => {
    const ports = await preparePorts();
    const openSystemSettings = jest.spyOn(ports.scheduler, 'openSystemSettings');
    await renderApp(ports, '/settings');

    await pressControl('button', 'System settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('warns of late alerts until its button has allowed exact alarms', async () => {
    const ports = await preparePorts({ settings });
    ports.scheduler.access.hasExactAlarms = false;
    await renderApp(ports, '/settings');
    expect(await screen.findByText('Alerts can be late')).toBeVisible();

    await pressControl('button', 'Allow exact alarms');

    await waitFor(() => expect(screen.queryByText('Alerts can be late')).toBeNull());
  });
});

describe('a notification tap', () => {
  test('opens Today from another tab', async () => {
    const ports = await preparePorts();
    await renderApp(ports, '/settings');
    await screen.findByTestId('alert-status');

    await act(() => ports.scheduler.tapNotification());

    expect(await screen.findByRole(TAB_ROLE, { name: 'Today', selected: true })).toBeVisible();
  });

  test('that launched the app opens Today', async () => {
    const ports = await preparePorts();
    // The real scheduler reports this tap during the subscription.
    ports.scheduler.onTap = jest.fn(ports.scheduler.onTap).mockImplementationOnce((listener) => {
      listener();
      return () => {};
    });

    await renderApp(ports, '/settings');

    expect(await screen.findByRole(TAB_ROLE, { name: 'Today', selected: true })).toBeVisible();
  });
});

describe('a screen that throws', () => {
  let store;
  let validSnapshots;

  beforeEach(async () => {
    ({ store } = await renderApp(await preparePorts()));
    await screen.findByTestId('photo-score');
    validSnapshots = store.get(snapshotsAtom);
    // Formatting a Symbol as a temperature throws a TypeError during the render.
    await act(() => store.set(snapshotsAtom, [{ ...validSnapshots[0], currentTempC: Symbol('invalid') }]));
    expect(await screen.findByText('Something went wrong')).toBeVisible();
    // React logs the error that the boundary caught.
    consoleError.mockClear();
  });

  test('recovers on "Try again" once the cause is gone', async () => {
    await act(() => store.set(snapshotsAtom, validSnapshots));

    await pressControl('button', 'Try again');

    expect(await screen.findByTestId('photo-score')).toHaveTextContent('80');
  });

  test('recovers from invalid cached data by clearing it', async () => {
    await pressControl('button', 'Clear cached data and try again');

    expect(await screen.findByTestId('photo-score')).toHaveTextContent('80');
  });
});
