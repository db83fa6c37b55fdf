import { Platform } from "react-native";

const SEARCH_URL = Platform.select({
  ios: "https://maps.apple.com/?q=",
  android: "geo:0,0?q=",
  default: "https://www.openstreetmap.org/search?query=",
});

/** Returns the URL that searches for `placeName` in the device's maps app. */
export function getMapsUrl(placeName: string): string {
  return SEARCH_URL + encodeURIComponent(placeName);
}
