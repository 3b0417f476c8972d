import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../../testing/render-app';

const url = '/export';
const CSV_TEXT = 'Name,Brand\r\nCrème fraîche,\r\n';

test.each([
  ['dropped', CSV_TEXT],
  ['kept', `\uFEFF${CSV_TEXT}`],
])('the CSV has one byte order mark when decoding has %s it', async (_description, data) => {
  const { server, adapters } = await renderApp({ url });
  server.setRoute('GET /items/export.csv', () => ({ data }));

  await pressButton('Export inventory');

  expect(adapters.sharing.shareFile).toHaveBeenCalledWith({
    name: 'crisper-inventory-2027-01-08.csv',
    mimeType: 'text/csv',
    content: `\uFEFF${CSV_TEXT}`,
  });
});

test('the account is shared as indented JSON', async () => {
  const { server, adapters } = await renderApp({ url });
  server.setRoute('GET /account/export', () => ({ data: { items: [] } }));

  await pressButton('Export my data');

  expect(adapters.sharing.shareFile).toHaveBeenCalledWith({
    name: 'crisper-account-2027-01-08.json',
    mimeType: 'application/json',
    content: '{\n  "items": []\n}',
  });
});

test('a second press during a download is ignored', async () => {
  const { server } = await renderApp({ url });
  server.setRoute('GET /account/export', () => 'timeout');
  await pressButton('Export my data');

  await pressButton('Export my data');

  expect(server.getRequests('GET /account/export')).toHaveLength(1);
});

test('an export without a connection says so', async () => {
  const { server } = await renderApp({ url });
  server.network = 'offline';

  await pressButton('Export inventory');

  expect(screen.getByText(/We couldn't reach Crisper/)).toBeOnTheScreen();
});

test('a file that cannot be written is reported', async () => {
  const { server, adapters } = await renderApp({ url });
  server.setRoute('GET /items/export.csv', () => ({ data: CSV_TEXT }));
  adapters.sharing.shareFile.mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Export inventory');

  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});
