export { AddLinkScreen as default } from "@/screens/links/AddLinkScreen";
