export { SyncStatusScreen as default } from "@/screens/sync-status/SyncStatusScreen";
