import type { Sharing } from '../../../adapters/sharing';
import { apiClient } from '../../../services/api/client';
import type { AccountExportResponse } from '../../../services/api/types';
import type { IsoDate } from '../../../shared/dates';

/** An account with years of history takes longer to download than the default timeout allows. */
const REQUEST_OPTIONS = { timeout: 60_000 };
const BYTE_ORDER_MARK = '\uFEFF';
/** The start of "Name,Brand", including its byte order mark if it has one. */
const TEXT_START_PATTERN = /^\uFEFF?/;

export type ExportFile = Parameters<Sharing['shareFile']>[0];

export async function fetchInventoryFile(today: IsoDate): Promise<ExportFile> {
  const { data } = await apiClient.get<string>('/items/export.csv', REQUEST_OPTIONS);
  return {
    name: `crisper-inventory-${today}.csv`,
    mimeType: 'text/csv',
    // XMLHttpRequest drops the mark while decoding, and without it a spreadsheet garbles accents.
    content: data.replace(TEXT_START_PATTERN, BYTE_ORDER_MARK),
  };
}

export async function fetchAccountFile(today: IsoDate): Promise<ExportFile> {
  const { data } = await apiClient.get<AccountExportResponse>('/account/export', REQUEST_OPTIONS);
  return {
    name: `crisper-account-${today}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(data, null, 2),
  };
}
