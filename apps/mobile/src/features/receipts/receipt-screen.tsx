import { useState, type ReactNode } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { navigateBack } from '../../components/navigate-back';
import { showToast } from '../../services/toast-store';
import { formatCount } from '../../shared/text';
import { useMembership } from '../household/membership-context';
import { describeItems } from '../inventory/item-writes';
import { ItemReviewScreen, type ReviewedItem } from '../item-review/item-review-screen';
import type { ReviewRow } from '../item-review/review-row';
import { CaptureScreen } from './capture-screen';
import { NextPhotoCard } from './next-photo-card';
import type { ReceiptCandidate } from './parse-receipt';
import { appendReceiptRows, createReceiptRow } from './receipt-rows';
import { addReceiptItems, startPhotoUpload, type PhotoUpload } from './receipt-writes';
import { removeOverlap } from './remove-overlap';
import { useReceiptReader } from './use-receipt-reader';

const NO_FOOD_SUMMARY = {
  mood: 'searching',
  title: 'No food on this one?',
  message: 'Open the lines below and tick any we got wrong.',
} as const;

export function ReceiptScreen(): ReactNode {
  const membership = useMembership();
  const { photos } = useAdapters();
  const [rows, setRows] = useState<ReviewRow[]>([]);
  const [readCandidates, setReadCandidates] = useState<ReceiptCandidate[]>([]);
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const reader = useReceiptReader(appendPhoto);

  function appendPhoto(uri: string, candidates: ReceiptCandidate[]): void {
    const newCandidates = removeOverlap(readCandidates, candidates);
    if (newCandidates.length === 0) {
      showToast('Everything in that photo is already on the list');
      return;
    }
    const newRows = newCandidates.map((candidate) =>
      createReceiptRow(candidate, membership.categories),
    );
    const rowIds = newRows.map(({ id }) => id);
    setRows((current) => appendReceiptRows(current, newRows));
    setReadCandidates([...readCandidates, ...newCandidates]);
    setUploads([...uploads, startPhotoUpload(photos, uri, rowIds)]);
    if (uploads.length > 0) showToast(`Found ${formatCount(newRows.length, 'more line')}`);
  }

  function saveItems(reviewedItems: ReviewedItem[]): void {
    addReceiptItems(membership, reviewedItems, uploads);
    showToast(`${describeItems(reviewedItems.map(({ draft }) => draft))} added`);
    navigateBack();
  }

  if (rows.length === 0) return <CaptureScreen reader={reader} />;

  const foodCount = rows.filter((row) => row.isFood).length;
  return (
    <ItemReviewScreen
      title="Check your receipt"
      summary={
        foodCount > 0 ? { title: `Found ${formatCount(foodCount, 'food')}` } : NO_FOOD_SUMMARY
      }
      addedVia="receipt"
      rows={rows}
      setRows={setRows}
      onAdd={saveItems}
    >
      <NextPhotoCard reader={reader} />
    </ItemReviewScreen>
  );
}
