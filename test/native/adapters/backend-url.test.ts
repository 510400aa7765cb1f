import { beforeEach, expect, jest, test } from '@jest/globals';
import Constants from 'expo-constants';
import { getBackendUrl } from '../../../src/adapters/backend-url.ts';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_BACKEND_URL;
  Constants.expoConfig = { hostUri: 'laptop.example:8081' };
});

test('uses EXPO_PUBLIC_BACKEND_URL without its trailing slash', () => {
  process.env.EXPO_PUBLIC_BACKEND_URL = 'https://sunrise.example/api/';

  expect(getBackendUrl()).toBe('https://sunrise.example/api');
});

test('defaults to port 8787 on the host of the dev server', () => {
  expect(getBackendUrl()).toBe('http://laptop.example:8787');
});

test('names the missing setting when there is no dev server', () => {
  Constants.expoConfig = {};

  expect(getBackendUrl).toThrow('EXPO_PUBLIC_BACKEND_URL');
});
