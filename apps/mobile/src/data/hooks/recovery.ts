import { isOffered, type OfferedChange } from "@/data/queue/pending-change";
import { MISSING_ITEMS_KEY } from "@/data/recovery/restore-recovery";
import type { PendingUpload } from "@/data/uploads/pending-upload";
import { isRecovered, type MissingItem } from "@/domain/recovery/missing-items";

import { useTableSelector } from "./rows";
import { useRejectedChanges } from "./sync";
import { usePendingUploads } from "./uploads";
import { useDevicePreference } from "./use-device-preference";

type RecoveryOffer = { changes: OfferedChange[]; uploads: PendingUpload[]; count: number };

const NO_ITEMS: MissingItem[] = [];

/** Returns what this device can send back to a restored server. */
export function useRecoveryOffer(): RecoveryOffer {
  const changes = useRejectedChanges().filter(isOffered);
  const uploads = usePendingUploads().filter(({ failure }) => failure === "database_restored");
  return { changes, uploads, count: changes.length + uploads.length };
}

/** Returns what a restored server lacks and this device cannot send back, until it is dismissed. */
export function useMissingItems(): { items: MissingItem[]; dismissItems: () => void } {
  const [storedItems, setItems] = useDevicePreference(MISSING_ITEMS_KEY, NO_ITEMS);
  const items = useTableSelector((tables) =>
    storedItems.filter((item) => !isRecovered(tables, item)),
  );
  return { items, dismissItems: () => setItems(NO_ITEMS) };
}
