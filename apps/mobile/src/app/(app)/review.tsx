export { WeeklyReviewScreen as default } from "@/screens/review/WeeklyReviewScreen";
