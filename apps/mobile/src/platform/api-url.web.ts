export function getApiUrl(): string {
  return new URL(process.env.EXPO_PUBLIC_API_URL || "/api", window.location.origin).href;
}
