export { CrashScreen as ErrorBoundary } from "@/screens/shell/CrashScreen";
export { RootLayout as default } from "@/screens/shell/RootLayout";
