export { CloseDayScreen as default } from "@/screens/close-day/CloseDayScreen";
