import { buildMessage, buildTicket } from './builders';
import { api, buildPage } from '../support/api';
import {
  advanceTime,
  fillField,
  pressControl,
  renderApp,
  screen,
  setOffline,
} from '../support/render-app';

const COMMENTS_URL = '/tickets/ticket/comments';

beforeEach(() => {
  api.onGet('/tickets/ticket').reply(200, buildTicket());
  api.onGet(COMMENTS_URL, { params: { page: 1 } }).reply(200, buildPage([buildMessage()], 2));
});

async function sendMessage(text: string) {
  await fillField('Write a message', text);
  await pressControl('Send message');
}

function countDistinctKeys() {
  return new Set(api.history.post.map((request) => request.headers?.['Idempotency-Key'])).size;
}

test('a failed message keeps its text', async () => {
  api.onPost(COMMENTS_URL).timeout();
  await renderApp('/requests/ticket');

  await sendMessage("I'll be home.");

  expect(await screen.findByText(/Not sent/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("I'll be home.")).toBeOnTheScreen();
});

test('a retried message repeats its Idempotency-Key', async () => {
  api.onPost(COMMENTS_URL).timeout();
  await renderApp('/requests/ticket');
  await sendMessage("I'll be home.");

  await pressControl('Send message');

  expect([api.history.post.length, countDistinctKeys()]).toEqual([2, 1]);
});

test('a message edited after a failure gets a new Idempotency-Key', async () => {
  api.onPost(COMMENTS_URL).timeout();
  await renderApp('/requests/ticket');
  await sendMessage("I'll be home.");

  await sendMessage("I'll be out.");

  expect(countDistinctKeys()).toBe(2);
});

test('earlier messages load on request', async () => {
  const earlierMessage = buildMessage({ id: 'earlier', body: "I've ordered the part." });
  api.onGet(COMMENTS_URL, { params: { page: 2 } }).reply(200, buildPage([earlierMessage]));
  await renderApp('/requests/ticket');

  await pressControl('Show earlier messages');

  expect(await screen.findByText("I've ordered the part.")).toBeOnTheScreen();
});

test('offline, a message cannot be sent', async () => {
  await renderApp('/requests/ticket');
  await fillField('Write a message', "I'll be home.");

  await setOffline();

  expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
});

test('retrying a ticket that failed to load also retries its messages', async () => {
  api.reset();
  api.onGet(/^\/tickets\/ticket/).reply(500);
  await renderApp('/requests/ticket');
  await advanceTime(2_000);
  api.resetHandlers();
  api.onGet('/tickets/ticket').reply(200, buildTicket());
  api.onGet(COMMENTS_URL).reply(200, buildPage([buildMessage({ body: 'On my way.' })]));

  await pressControl('Try again');

  expect(await screen.findByText('On my way.')).toBeOnTheScreen();
});
