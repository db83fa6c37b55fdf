export { ShareLinkScreen as default } from "@/screens/links/ShareLinkScreen";
