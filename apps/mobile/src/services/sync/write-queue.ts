import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { chunkedStorage } from '../chunked-storage';
import { useSession } from '../session-store';
import type { Write } from './write';

/** The user and household that a write belongs to. No one else sees or sends it. */
export interface SyncScope {
  userId: string;
  householdId: string;
}

export interface QueuedWrite extends Write, SyncScope {
  /** Sent as the Idempotency-Key header. */
  id: string;
}

interface WriteQueueState {
  writes: QueuedWrite[];
}

/** A change to `QueuedWrite` needs a higher `version` and a `migrate` function. */
export const useWriteQueue = create<WriteQueueState>()(
  persist((): WriteQueueState => ({ writes: [] }), {
    name: 'crisper.write-queue',
    version: 1,
    storage: createJSONStorage(() => chunkedStorage),
    // Start-up awaits `rehydrate`, so that no write is enqueued before the stored ones are loaded.
    skipHydration: true,
  }),
);

export function isInScope(write: QueuedWrite, { userId, householdId }: SyncScope): boolean {
  return write.userId === userId && write.householdId === householdId;
}

export function enqueueWrites({ userId, householdId }: SyncScope, writes: Write[]): void {
  const queuedWrites = writes.map((write) => ({ ...write, userId, householdId, id: randomUUID() }));
  useWriteQueue.setState((state) => ({ writes: [...state.writes, ...queuedWrites] }));
}

export function removeWrites(shouldRemove: (write: QueuedWrite) => boolean): void {
  useWriteQueue.setState((state) => ({
    writes: state.writes.filter((write) => !shouldRemove(write)),
  }));
}

/** Removes the writes that only make sense if `write` succeeds. */
export function removeDependentWrites(write: QueuedWrite): void {
  if (write.dependsOnPrevious) return;
  const { writes } = useWriteQueue.getState();
  const dependentWrites = new Set<QueuedWrite>();
  for (const laterWrite of writes.slice(writes.indexOf(write) + 1)) {
    if (!laterWrite.dependsOnPrevious) break;
    dependentWrites.add(laterWrite);
  }
  removeWrites((queuedWrite) => dependentWrites.has(queuedWrite));
}

export function useUnsentWriteCount(): number {
  const userId = useSession()?.userId;
  return useWriteQueue((state) => state.writes.filter((write) => write.userId === userId).length);
}
