import { buildBody, sendJson, type Fault } from './fake-open-meteo.ts';
import { getConstantValue } from './fake-values.ts';

export const hang: Fault = () => {};

export const hangAfterHeaders: Fault = (response) => response.writeHead(200).write('{"latitude":');

export const resetConnection: Fault = (response) => response.socket?.resetAndDestroy();

export const sendHtml502: Fault = (response) =>
  response.writeHead(502, { 'Content-Type': 'text/html' }).end('<h1>502 Bad Gateway</h1>');

export const sendTruncated200: Fault = (response, request) => {
  const json = JSON.stringify(buildBody(request, getConstantValue));
  response.end(`${json.slice(0, json.length / 2)}Unexpected error while streaming data`);
};

export const sendAllNulls: Fault = (response, request) =>
  sendJson(
    response,
    200,
    buildBody(request, () => null),
  );

/** A valid body, padded with 20 MB of whitespace. */
export const sendOversizedBody: Fault = (response, request) =>
  response.end(JSON.stringify(buildBody(request, getConstantValue)) + ' '.repeat(20_000_000));

export function createErrorFault(status: number, reason: string): Fault {
  return (response) => sendJson(response, status, { error: true, reason });
}

export function createTimeShiftFault(shiftMs: number): Fault {
  return (response, request) => {
    const times = request.times.map((time) => time + shiftMs);
    sendJson(response, 200, buildBody({ ...request, times }, getConstantValue));
  };
}
