import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { ApiError } from '../api/api-error';
import { apiClient, isMembershipError } from '../api/client';
import { getErrorMessage } from '../api/error-messages';
import { showToast } from '../toast-store';
import { updateCachedList } from './list-cache';
import type { ListUpdate } from './list-snapshot';
import type { ListName, RowsByListName } from './write';
import {
  acknowledgeWrite,
  dropWrite,
  isInScope,
  useWriteQueueStore,
  type QueuedWrite,
  type SyncScope,
} from './write-queue';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const SERVER_ERRORS_BEFORE_BLOCKING = 5;
const RETRIED_CLIENT_STATUSES = [401, 408, 429];

type Row = RowsByListName[ListName];

interface BlockedWrite {
  subject: string;
  retry: () => void;
  discard: () => void;
}

/** Holds the write that keeps failing on the server until the user retries or discards it. */
export const useBlockedWriteStore = create<{ blockedWrite: BlockedWrite | null }>(() => ({
  blockedWrite: null,
}));

async function sendWrite(write: QueuedWrite, signal: AbortSignal): Promise<ListUpdate<Row>> {
  const response = await apiClient.request<Row | Row[] | ''>({
    ...write.request,
    headers: { 'Idempotency-Key': write.id, 'Household-Id': write.householdId },
    signal,
  });
  const rows = response.data ? [response.data].flat() : [];
  const revision = rows[0]?.revision ?? Number(response.headers['household-revision']);
  return { rows, deletions: write.deletedIds?.map((id) => ({ id, revision })) };
}

/** Returns true when sending the same write again would fail in the same way. */
function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false;
  return error.status < 500 && !RETRIED_CLIENT_STATUSES.includes(error.status);
}

function reportRefusal(write: QueuedWrite, error: ApiError): void {
  const isAlreadyDeleted = write.request.method === 'DELETE' && error.status === 404;
  // A lost membership is reported once, not once per write.
  if (isAlreadyDeleted || isMembershipError(error)) return;
  showToast(`Couldn't save ${write.subject}. ${getErrorMessage(error)}`);
}

/** Sends the queued writes of one scope, in order and one at a time. */
class WriteSender {
  private state: 'idle' | 'sending' | 'waitingToRetry' | 'blocked' = 'idle';
  private failureCount = 0;
  private serverErrorCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly abortController = new AbortController();

  constructor(private readonly scope: SyncScope) {}

  async sendNextWrite(): Promise<void> {
    const write = useWriteQueueStore
      .getState()
      .writes.find((queued) => isInScope(queued, this.scope));
    if (!write || this.state !== 'idle') return;

    this.state = 'sending';
    try {
      const update = await sendWrite(write, this.abortController.signal);
      updateCachedList(write.householdId, write.listName, update);
      acknowledgeWrite(write);
      this.advanceQueue();
    } catch (error) {
      if (!this.abortController.signal.aborted) this.handleFailure(write, error);
    }
  }

  skipRetryDelay(): void {
    if (this.state === 'waitingToRetry') this.resumeSending();
  }

  stopSending(): void {
    this.abortController.abort();
    clearTimeout(this.retryTimer);
    useBlockedWriteStore.setState({ blockedWrite: null });
  }

  private resumeSending(): void {
    clearTimeout(this.retryTimer);
    useBlockedWriteStore.setState({ blockedWrite: null });
    this.state = 'idle';
    void this.sendNextWrite();
  }

  private advanceQueue(): void {
    this.failureCount = 0;
    this.serverErrorCount = 0;
    this.resumeSending();
  }

  private discardWrite(write: QueuedWrite): void {
    dropWrite(write);
    this.advanceQueue();
  }

  private handleFailure(write: QueuedWrite, error: unknown): void {
    if (isRefusal(error)) {
      reportRefusal(write, error);
      this.discardWrite(write);
      return;
    }

    if (error instanceof ApiError && error.status === 500) this.serverErrorCount += 1;
    if (this.serverErrorCount === SERVER_ERRORS_BEFORE_BLOCKING) this.blockQueue(write);
    else this.scheduleRetry();
  }

  private scheduleRetry(): void {
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.state = 'waitingToRetry';
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => this.resumeSending(), delayMs);
  }

  private blockQueue(write: QueuedWrite): void {
    this.state = 'blocked';
    this.failureCount = 0;
    this.serverErrorCount = 0;
    useBlockedWriteStore.setState({
      blockedWrite: {
        subject: write.subject,
        retry: () => this.resumeSending(),
        discard: () => this.discardWrite(write),
      },
    });
  }
}

/** Sends the queued writes of `scope` until the returned function is called. */
export function startWriteSender(scope: SyncScope): () => void {
  const sender = new WriteSender(scope);
  const unsubscribeFromQueue = useWriteQueueStore.subscribe(() => void sender.sendNextWrite());
  const unsubscribeFromConnection = onlineManager.subscribe((isOnline) => {
    if (isOnline) sender.skipRetryDelay();
  });
  void sender.sendNextWrite();

  return () => {
    unsubscribeFromQueue();
    unsubscribeFromConnection();
    sender.stopSending();
  };
}
