export { WorkingDayScreen as default } from "@/screens/working-day/WorkingDayScreen";
