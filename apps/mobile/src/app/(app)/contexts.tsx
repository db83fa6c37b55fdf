export { ContextsScreen as default } from "@/screens/contexts/ContextsScreen";
