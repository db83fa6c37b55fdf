export { registerButtonTask } from "./responses";
