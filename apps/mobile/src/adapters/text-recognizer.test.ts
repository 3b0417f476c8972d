import TextRecognition from '@react-native-ml-kit/text-recognition';
import { isRunningInExpoGo } from 'expo';
import { textRecognizer } from './text-recognizer';

jest.mock('@react-native-ml-kit/text-recognition');
jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn(() => false) }));

const PHOTO_URI = 'file:///cache/photo.jpg';
const MILK_LINE = { text: 'MILK 2L', frame: { left: 10, top: 20, width: 140, height: 30 } };
const PRICE_LINE = { text: '1.45', frame: { left: 400, top: 22, width: 80, height: 30 } };

function createBlock(line: typeof MILK_LINE) {
  return {
    ...line,
    lines: [{ ...line, elements: [], recognizedLanguages: [] }],
    recognizedLanguages: [],
  };
}

beforeEach(() => {
  jest.mocked(TextRecognition.recognize).mockResolvedValue({
    text: 'MILK 2L\n1.45',
    blocks: [MILK_LINE, PRICE_LINE].map(createBlock),
  });
});

test('passes the photo to ML Kit', async () => {
  await textRecognizer.recognizeText(PHOTO_URI);

  expect(TextRecognition.recognize).toHaveBeenCalledWith(PHOTO_URI);
});

test('returns the lines of every block with their frames', async () => {
  const result = await textRecognizer.recognizeText(PHOTO_URI);

  expect(result).toEqual({ status: 'recognized', lines: [MILK_LINE, PRICE_LINE] });
});

test('is not available in Expo Go', async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValueOnce(true);

  expect(await textRecognizer.recognizeText(PHOTO_URI)).toEqual({ status: 'notAvailable' });
});

test('rejects when ML Kit fails', async () => {
  jest.mocked(TextRecognition.recognize).mockRejectedValue(new Error('Text recognition failed'));

  await expect(textRecognizer.recognizeText(PHOTO_URI)).rejects.toThrow('Text recognition failed');
});
