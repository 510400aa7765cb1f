import { createApp } from '../../src/state/app.ts';
import { createFakePorts } from '../fakes/fake-ports.ts';
import { createFakeWeatherClient } from '../fakes/fake-weather-client.ts';
import { buildForecast, getCityTemperature } from './model-weather.ts';
import { ReferenceModel } from './reference-model.ts';

/** The real app on fake ports, beside the reference model. Every response waits for releaseResponses. */
export class Simulation {
  model = new ReferenceModel();
  /** What the backend answers to the next request. */
  weather;
  fetchFailure = null;
  inFlightResponses = [];
  deliveredIds = [];
  ports;
  app;

  constructor(now, weather) {
    this.weather = weather;
    this.ports = createFakePorts({ now });
    this.startProcess();
  }

  get now() {
    return this.ports.clock.now();
  }

  /** The previous process keeps its own weather client, so its requests never complete. */
  startProcess() {
    this.inFlightResponses = [];
    this.ports = { ...this.ports, weather: this.createWeatherClient() };
    this.app = createApp(this.ports);
    this.model.restartProcess();
  }

  createWeatherClient() {
    const client = createFakeWeatherClient(this.ports.clock.now);
    const prepareResponse = (city, days) => {
      const temperature = { temp_c: getCityTemperature(city) };
      client.stub = { days, hours: [], current: temperature, details: temperature };
      client.failure = this.fetchFailure;
      client.isHoldingResponses = true;
    };
    return {
      releaseResponses: client.releaseResponses,
      fetchForecast: (city, requestedDayCount) => {
        const dayCount = Math.min(requestedDayCount, this.weather.maxDayCount);
        const forecast = buildForecast(city, this.weather, this.now, dayCount);
        this.inFlightResponses.push({ city, forecast: this.fetchFailure ? null : forecast });
        prepareResponse(city, forecast.dayStubs);
        return client.fetchForecast(city, dayCount);
      },
      fetchHistory: (city, date) => {
        prepareResponse(city, {});
        return client.fetchHistory(city, date);
      },
    };
  }

  releaseResponses() {
    this.ports.weather.releaseResponses();
    for (const response of this.inFlightResponses.splice(0)) this.model.receiveResponse(response, this.now);
  }

  /** With `isDeliveryDelayed`, the system holds due notifications back, as Android does in Doze. */
  advanceTime(durationMs, isDeliveryDelayed) {
    this.ports.clock.advanceTime(durationMs);
    if (isDeliveryDelayed) return;
    this.deliveredIds.push(...this.ports.scheduler.deliverDue().map(({ id }) => id));
    this.model.deliverDue(this.now);
  }
}
