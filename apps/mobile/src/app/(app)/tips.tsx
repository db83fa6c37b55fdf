export { TipsScreen as default } from "@/screens/tips/TipsScreen";
