import { useUnsentWriteCount } from '../../services/sync/write-queue';
import { formatCount } from '../../shared/text';

/** Returns the sentence to show before an action that drops the user's queue, or null if it is empty. */
export function useUnsentWriteWarning(): string | null {
  const unsentCount = useUnsentWriteCount();
  if (unsentCount === 0) return null;
  return `${formatCount(unsentCount, "change hasn't", "changes haven't")} synced yet and will be lost.`;
}
