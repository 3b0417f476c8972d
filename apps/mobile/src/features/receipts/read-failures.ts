import type { MascotMood } from '../../components/mascot';
import type { ReadFailure } from './use-receipt-reader';

export const READ_FAILURES: Record<
  ReadFailure,
  { mood: MascotMood; title: string; message: string }
> = {
  permissionDenied: {
    mood: 'worried',
    title: 'Crisper needs your camera',
    message: 'Allow it in Settings to photograph a receipt, or choose a photo you already have.',
  },
  notAvailable: {
    mood: 'sleeping',
    title: "Receipts can't be read here",
    message: "This version of Crisper can't read photos. You can still add food by hand.",
  },
  nothingFound: {
    mood: 'searching',
    title: 'No items found — try better light',
    message: 'Lay the receipt flat and get close enough to fill the photo.',
  },
  failed: {
    mood: 'worried',
    title: "We couldn't read that photo",
    message: 'Try again, or choose a different one.',
  },
};
