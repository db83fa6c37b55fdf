import { Platform } from "react-native";

// Babel inlines this variable, but Jest loads the router without Babel.
Object.assign(process.env, { EXPO_OS: Platform.OS });
