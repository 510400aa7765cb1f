import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProvider } from '../../../src/screens/shell/app-provider.tsx';
import { createApp } from '../../../src/state/app.ts';
import { openApp } from '../../support/open-app.ts';

/** The ports of a phone on which the app has already run once. Every event scores 82. */
export async function preparePorts(scenario) {
  const stub = { sunrise: '07:26 AM', sunset: '07:33 PM' };
  const { ports } = await openApp({ now: '2027-09-23T15:40+01:00', stub, ...scenario });
  return ports;
}

/** Mounts the real routes, as a new process on `ports`. */
export async function renderApp(ports, initialUrl = '/') {
  const app = createApp(ports);
  await renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProvider app={app}>{children}</AppProvider>,
  });
  return app;
}

export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}
