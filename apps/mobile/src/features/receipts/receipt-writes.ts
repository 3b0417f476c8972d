import type { Photos } from '../../adapters/photos';
import { apiClient } from '../../services/api/client';
import type { MediaResponse } from '../../services/api/types';
import { getSession } from '../../services/session-store';
import type { SyncScope } from '../../services/sync/write-queue';
import { addItems, updateItems } from '../inventory/item-writes';
import type { ReviewedItem } from '../item-review/item-review-screen';

const UPLOAD_TIMEOUT_MS = 30_000;

export interface PhotoUpload {
  /** The review rows that were read from the photo. */
  rowIds: string[];
  /** Null until the upload has succeeded. */
  url: string | null;
  /** Resolves when the upload ends, also when it fails: items are saved without their photo. */
  completion: Promise<unknown>;
}

export function startPhotoUpload(photos: Photos, uri: string, rowIds: string[]): PhotoUpload {
  const upload: PhotoUpload = { rowIds, url: null, completion: Promise.allSettled([sendPhoto()]) };

  async function sendPhoto(): Promise<void> {
    const form = new FormData();
    form.append('file', (await photos.createUploadPart(uri)) as Blob);
    const { data } = await apiClient.postForm<MediaResponse>('/media', form, {
      timeout: UPLOAD_TIMEOUT_MS,
    });
    upload.url = data.url;
  }

  return upload;
}

/** Adds the items at once. A photo that is still uploading is attached to them afterwards. */
export function addReceiptItems(
  scope: SyncScope,
  reviewedItems: ReviewedItem[],
  uploads: PhotoUpload[],
): void {
  const itemUploads = reviewedItems.map(
    ({ rowId }) => uploads.find(({ rowIds }) => rowIds.includes(rowId)) ?? uploads[0],
  );
  const items = addItems(
    scope,
    reviewedItems.map(({ draft }, index) => ({
      ...draft,
      receipt_image_url: itemUploads[index]?.url ?? null,
    })),
  );

  for (const upload of uploads.filter(({ url }) => url === null)) {
    void upload.completion.then(() => {
      if (upload.url === null || getSession()?.userId !== scope.userId) return;
      const photoItems = items.filter((_item, index) => itemUploads[index] === upload);
      updateItems(scope, photoItems, { receipt_image_url: upload.url });
    });
  }
}
