export { AccountLayout as default } from "@/screens/shell/AccountLayout";

// Puts the tabs under a screen that a link opened, so that Back has a target.
export const unstable_settings = { anchor: "(tabs)" };
