export { NewContactScreen as default } from "@/screens/contacts/NewContactScreen";
