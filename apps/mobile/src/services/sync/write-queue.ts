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
  /**
   * The cache reaches storage up to a second after an acknowledgement. These stay stored meanwhile,
   * so that a restart replays them instead of showing a list without them.
   */
  acknowledgedWrites: QueuedWrite[];
}

const ACKNOWLEDGED_WRITE_RETENTION_MS = 5000;

/** A change to `QueuedWrite` needs a higher `version` and a `migrate` function. */
export const useWriteQueueStore = create<WriteQueueState>()(
  persist((): WriteQueueState => ({ writes: [], acknowledgedWrites: [] }), {
    name: 'crisper.write-queue',
    version: 1,
    storage: createJSONStorage(() => chunkedStorage),
    partialize: (state) => ({ writes: [...state.acknowledgedWrites, ...state.writes] }),
    // Start-up awaits `rehydrate`, so that no write is enqueued before the stored ones are loaded.
    skipHydration: true,
  }),
);

export function isInScope(write: QueuedWrite, { userId, householdId }: SyncScope): boolean {
  return write.userId === userId && write.householdId === householdId;
}

export function enqueueWrites({ userId, householdId }: SyncScope, writes: Write[]): void {
  const queuedWrites = writes.map((write) => ({ ...write, userId, householdId, id: randomUUID() }));
  useWriteQueueStore.setState((state) => ({ writes: [...state.writes, ...queuedWrites] }));
}

export function removeWrites(shouldRemove: (write: QueuedWrite) => boolean): void {
  useWriteQueueStore.setState((state) => ({
    writes: state.writes.filter((write) => !shouldRemove(write)),
    acknowledgedWrites: state.acknowledgedWrites.filter((write) => !shouldRemove(write)),
  }));
}

export function acknowledgeWrite(write: QueuedWrite): void {
  useWriteQueueStore.setState((state) => ({
    writes: state.writes.filter(({ id }) => id !== write.id),
    acknowledgedWrites: [...state.acknowledgedWrites, write],
  }));
  setTimeout(() => removeWrites(({ id }) => id === write.id), ACKNOWLEDGED_WRITE_RETENTION_MS);
}

function listDependentWrites(write: QueuedWrite): QueuedWrite[] {
  if (write.dependsOnPrevious) return [];
  const { writes } = useWriteQueueStore.getState();
  const laterWrites = writes.slice(writes.indexOf(write) + 1);
  const endIndex = laterWrites.findIndex((laterWrite) => !laterWrite.dependsOnPrevious);
  return endIndex === -1 ? laterWrites : laterWrites.slice(0, endIndex);
}

/** Removes `write`, and the writes that only make sense if it succeeds. */
export function dropWrite(write: QueuedWrite): void {
  const droppedIds = [write, ...listDependentWrites(write)].map(({ id }) => id);
  removeWrites(({ id }) => droppedIds.includes(id));
}

export function useUnsentWriteCount(): number {
  const userId = useSession()?.userId;
  return useWriteQueueStore(
    (state) => state.writes.filter((write) => write.userId === userId).length,
  );
}
