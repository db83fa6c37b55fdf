export { FilesScreen as default } from "@/screens/files/FilesScreen";
