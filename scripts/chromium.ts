import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  return EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name))).find(
    existsSync,
  );
}

/** Options that make Playwright launch the system's Chromium, so that it downloads no browser. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? findExecutable();
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return { executablePath };
}
