import { useState } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { parseReceipt, type ReceiptCandidate } from './parse-receipt';

type PhotoSource = 'camera' | 'library';
export type ReadFailure = 'permissionDenied' | 'notAvailable' | 'nothingFound' | 'failed';
type ReaderStatus = 'idle' | 'reading' | ReadFailure;

export interface ReceiptReader {
  status: ReaderStatus;
  readPhoto: (source: PhotoSource) => void;
}

/** Takes or picks a photo, recognizes it on the device, and passes on its purchases. */
export function useReceiptReader(
  onRead: (uri: string, candidates: ReceiptCandidate[]) => void,
): ReceiptReader {
  const { photos, textRecognizer, haptics } = useAdapters();
  const [status, setStatus] = useState<ReaderStatus>('idle');

  async function readReceipt(source: PhotoSource): Promise<ReaderStatus> {
    setStatus('reading');
    const photo = await (source === 'camera' ? photos.takePhoto() : photos.pickPhoto());
    if (photo.status === 'cancelled') return 'idle';
    if (photo.status === 'permissionDenied') return photo.status;

    const recognition = await textRecognizer.recognizeText(photo.uri);
    if (recognition.status === 'notAvailable') return recognition.status;
    const candidates = parseReceipt(recognition.lines);
    if (candidates.length === 0) return 'nothingFound';

    haptics.playLightImpact();
    onRead(photo.uri, candidates);
    return 'idle';
  }

  function readPhoto(source: PhotoSource): void {
    readReceipt(source).then(setStatus, () => setStatus('failed'));
  }

  return { status, readPhoto };
}
