import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, renderApp } from '../../../testing/render-app';

async function renderDateScanner() {
  const { adapters } = await renderApp({ url: '/add/manual' });
  await fillField('Name', 'Kefir');
  await pressButton('Scan date');
  return adapters.textRecognizer.recognizeText;
}

async function readLabel(...texts: string[]) {
  const recognizeText = await renderDateScanner();
  recognizeText.mockResolvedValue({ status: 'recognized', lines: texts.map((text) => ({ text })) });
  await pressButton('Read date');
}

test('a confirmed date fills the form', async () => {
  await readLabel('USE BY', '15.03.27');

  await pressButton('Use this date');

  expect(screen.getByLabelText(/^Expires: .*15 Mar$/)).toBeOnTheScreen();
});

test('an ambiguous date preselects the order of the locale', async () => {
  await readLabel('03/04/27');

  expect(screen.getByRole('radio', { name: /3 April 2027/ })).toBeChecked();
});

test('the user can choose the other meaning of an ambiguous date', async () => {
  await readLabel('03/04/27');
  await pressControl('radio', /4 March 2027/);

  await pressButton('Use this date');

  expect(screen.getByLabelText(/^Expires: .* 4 Mar$/)).toBeOnTheScreen();
});

test('a picture without a date says so', async () => {
  await readLabel('KEEP REFRIGERATED');

  expect(screen.getByText('No date found')).toBeOnTheScreen();
});

test('a failed recognition offers a retry', async () => {
  const recognizeText = await renderDateScanner();
  recognizeText.mockRejectedValue(new Error('Text recognition failed'));

  await pressButton('Read date');

  expect(screen.getByText(/try again/)).toBeOnTheScreen();
});

test('a build without text recognition says so', async () => {
  const recognizeText = await renderDateScanner();
  recognizeText.mockResolvedValue({ status: 'notAvailable' });

  await pressButton('Read date');

  expect(screen.getByText("This version can't read dates")).toBeOnTheScreen();
});

test('Skip closes the camera', async () => {
  await renderDateScanner();

  await pressButton('Skip');

  expect(screen.queryByTestId('camera-view')).not.toBeOnTheScreen();
});

test('Skip keeps the input of the form', async () => {
  await renderDateScanner();

  await pressButton('Skip');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kefir');
});
