// A browser keeps the focused input above its keyboard, and the library's input throws on blur.
export { TextInput as SheetAwareInput } from "react-native";
