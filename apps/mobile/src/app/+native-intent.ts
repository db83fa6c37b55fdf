import { resolveAppUrl } from "@/platform/app-url";

export function redirectSystemPath({ path }: { path: string }): string {
  return resolveAppUrl(path);
}
