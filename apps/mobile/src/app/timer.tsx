import type { ReactElement } from "react";

import { LinkScreen } from "@/screens/links/LinkScreen";

export default function TimerRoute(): ReactElement {
  return <LinkScreen readRequest={async () => ({ sheet: "timer" })} />;
}
