export { ContactForm as default } from "@/screens/contacts/ContactForm";
