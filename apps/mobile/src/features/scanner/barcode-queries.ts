import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getErrorCode } from '../../services/api/api-error';
import { apiClient } from '../../services/api/client';
import type { BarcodeLookupResponse } from '../../services/api/types';
import type { ParsedBarcode } from './parse-barcode';

type ProductLookup =
  | { status: 'found'; product: BarcodeLookupResponse }
  | { status: 'notFound' }
  | { status: 'failed'; errorCode: string | null };

export interface ScanResult extends ParsedBarcode {
  lookup: ProductLookup;
}

/** Never rejects, because the item can be added by hand whatever the outcome. */
async function lookUpProduct(gtin: string): Promise<ProductLookup> {
  // While offline, each scan would otherwise wait for the request's timeout.
  if (!onlineManager.isOnline()) return { status: 'failed', errorCode: 'network_error' };
  try {
    const response = await apiClient.get<BarcodeLookupResponse>(`/lookup/barcode/${gtin}`);
    return { status: 'found', product: response.data };
  } catch (error) {
    const errorCode = getErrorCode(error);
    return errorCode === 'product_not_found'
      ? { status: 'notFound' }
      : { status: 'failed', errorCode };
  }
}

/** A mutation, so that nothing is cached: the answer changes as soon as the item is saved. */
export function useBarcodeLookup(): UseMutationResult<ScanResult, Error, ParsedBarcode> {
  return useMutation({
    mutationFn: async (barcode) => ({ ...barcode, lookup: await lookUpProduct(barcode.gtin) }),
  });
}
