export { DiaryScreen as default } from "@/screens/diary/DiaryScreen";
