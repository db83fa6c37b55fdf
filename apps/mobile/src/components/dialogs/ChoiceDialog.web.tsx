// A browser's own dialogs cannot have custom buttons.
export { DialogCard as ChoiceDialog } from "./DialogCard";
