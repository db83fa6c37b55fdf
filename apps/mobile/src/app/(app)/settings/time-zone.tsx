export { TimeZoneScreen as default } from "@/screens/settings/TimeZoneScreen";
