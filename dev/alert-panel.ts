import type { NotificationRequest } from '../src/domain/ports.ts';
import { SECOND_MS } from '../src/domain/time/instant.ts';
import type { InMemoryScheduler } from '../test/fakes/in-memory-scheduler.ts';
import './alert-panel.css';

function createElement(
  tagName: keyof HTMLElementTagNameMap,
  attributes: Record<string, string>,
  ...children: (Node | string)[]
): HTMLElement {
  const element = document.createElement(tagName);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  element.append(...children);
  return element;
}

function createAlertText({ title, body }: NotificationRequest): HTMLElement[] {
  return [createElement('strong', {}, title), createElement('span', {}, body)];
}

function createScheduledItem(request: NotificationRequest): HTMLElement {
  const fireDate = new Date(request.fireAt);
  const time = createElement('time', { datetime: fireDate.toISOString() }, fireDate.toUTCString());
  return createElement('li', { 'data-testid': 'scheduled-alert' }, ...createAlertText(request), time);
}

function createScheduledList(scheduler: InMemoryScheduler): HTMLElement {
  const summary = createElement('summary', {});
  const list = createElement('ul', {});
  const details = createElement('details', { hidden: '' }, summary, list);
  scheduler.onChange(() => {
    const requests = scheduler.listPending();
    details.hidden = requests.length === 0;
    summary.textContent = `Simulated alerts: ${requests.length}`;
    list.replaceChildren(...requests.map(createScheduledItem));
  });
  return details;
}

function createBanner(request: NotificationRequest, onTap: () => void): HTMLElement {
  const openButton = createElement(
    'button',
    { 'data-testid': 'delivered-alert' },
    ...createAlertText(request),
  );
  const dismissButton = createElement('button', { 'aria-label': 'Dismiss notification' }, '×');
  const banner = createElement('div', { class: 'banner', role: 'alert' }, openButton, dismissButton);
  openButton.addEventListener('click', onTap);
  banner.addEventListener('click', () => banner.remove());
  return banner;
}

/** Stands in for a phone's notification system: lists pending notifications and shows due ones. */
export function mountAlertPanel(scheduler: InMemoryScheduler): void {
  const panel = createElement(
    'aside',
    { id: 'alert-panel', 'aria-label': 'Simulated alerts' },
    createScheduledList(scheduler),
  );
  document.body.append(panel);

  setInterval(() => {
    const banners = scheduler
      .deliverDue()
      .map((request) => createBanner(request, () => scheduler.tapNotification()));
    panel.append(...banners);
  }, SECOND_MS);
}
