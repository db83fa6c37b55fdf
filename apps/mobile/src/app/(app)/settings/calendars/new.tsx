export { AddSubscriptionScreen as default } from "@/screens/calendars/AddSubscriptionScreen";
