import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Ports } from '../domain/ports.ts';
import { clock } from './clock.ts';
import { locator } from './locator.ts';
import { networkMonitor } from './network-monitor.ts';
import { createWeatherClient } from './weather-client.ts';
// Metro resolves a .web.ts file only for an import that has no extension.
import { backgroundTask } from './background-task';
import { createScheduler } from './scheduler';
import { sharer } from './sharer';

export function createPorts(backendUrl: string): Ports {
  return {
    weather: createWeatherClient({ backendUrl, clock, network: networkMonitor }),
    scheduler: createScheduler(),
    backgroundTask,
    locator,
    storage: AsyncStorage,
    clock,
    network: networkMonitor,
    sharer,
  };
}
