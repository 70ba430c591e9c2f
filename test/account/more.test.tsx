import { buildDocument, buildSlot } from '../documents/builders';
import { api } from '../support/api';
import { renderApp, screen } from '../support/render-app';

test('an expired document outranks an expiring one', async () => {
  api
    .onGet('/documents')
    .reply(200, [
      buildSlot({ governingDocument: buildDocument({ validity: 'expiring' }) }),
      buildSlot({ type: 'passport', governingDocument: buildDocument({ validity: 'expired' }) }),
    ]);

  await renderApp('/more');

  expect(await screen.findByRole('button', { name: 'Documents, 1 expired' })).toBeOnTheScreen();
});

test('the menu shows when its counts fail to load', async () => {
  api.onGet('/documents').reply(500).onGet('/home').reply(500);

  await renderApp('/more');

  expect(await screen.findByRole('button', { name: 'Documents' })).toBeOnTheScreen();
});
