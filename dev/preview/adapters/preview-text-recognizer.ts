import type { TextRecognizer } from '../../../apps/mobile/src/adapters/text-recognizer';
import { SAMPLE_DATE_LABELS } from '../samples/sample-date-labels';
import { SAMPLE_RECEIPT_LINES } from '../samples/sample-receipt';

/** Set this localStorage key to "empty" or "notAvailable" to reach those states. */
const OUTCOME_KEY = 'crisper.textRecognition';

/** The preview camera uses a date label's name as the URI. Every other photo is the sample receipt. */
function getSampleLines(uri: string) {
  const dateLabel = SAMPLE_DATE_LABELS.find(({ name }) => name === uri);
  return dateLabel ? dateLabel.text.split('\n').map((text) => ({ text })) : SAMPLE_RECEIPT_LINES;
}

export const previewTextRecognizer: TextRecognizer = {
  recognizeText: (uri) => {
    const outcome = localStorage.getItem(OUTCOME_KEY);
    if (outcome === 'notAvailable') return Promise.resolve({ status: 'notAvailable' });
    const lines = outcome === 'empty' ? [] : getSampleLines(uri);
    return Promise.resolve({ status: 'recognized', lines });
  },
};
