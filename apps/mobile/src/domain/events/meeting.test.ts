import { findMeetingUrl, getPlaceName } from "./meeting";

const TEAMS_URL =
  "https://teams.microsoft.com/l/meetup-join/19%3ameeting_a%40thread.v2/0?context=b";

test.each([
  TEAMS_URL,
  "https://us02web.zoom.us/j/123456789?pwd=abc.1",
  "https://meet.google.com/abc-defg-hij",
  "https://example.webex.com/example/j.php?MTID=m1",
  "https://cloud.example.com/call/a1b2c3",
])("%s is found after an invitation's help link", (url) => {
  const notes = `Need help?<https://example.com/help>\nJoin now<${url}>\nMeeting ID: 1`;

  expect(findMeetingUrl({ location: "", notes })).toBe(url);
});

test("a location that is only a link is the meeting", () => {
  const location = "https://video.example.com/room";

  expect(findMeetingUrl({ location, notes: "" })).toBe(location);
});

test.each([
  { location: "", notes: "Agenda: https://example.com/agenda" },
  { location: "", notes: "https://zoom.us.example.com/j/1" },
  { location: "Café Nord https://example.com/menu", notes: "" },
])("another link is no meeting: %j", (event) => {
  expect(findMeetingUrl(event)).toBeUndefined();
});

test.each([
  ["Torstraße 12\n10119 Berlin", "Torstraße 12, 10119 Berlin"],
  ["Microsoft Teams Meeting; Room 4", "Room 4"],
  ["https://zoom.us/j/1, Room 4", "Room 4"],
  ["Microsoft Teams-Besprechung", ""],
])("the place in %j is %j", (location, expected) => {
  expect(getPlaceName({ location, notes: "" })).toBe(expected);
});
