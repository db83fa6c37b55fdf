import { screen } from "@testing-library/react-native";

import { formatInstant, MS_PER_DAY } from "@/lib/time";
import { buildTask, NOW_MS } from "@/test/builders";
import { renderApp } from "@/test/render-app";

test("the remaining days count from when the server stored the deletion", async () => {
  const task = buildTask({
    deletedAt: formatInstant(NOW_MS - 40 * MS_PER_DAY),
    deletionStoredAt: formatInstant(NOW_MS - 2 * MS_PER_DAY),
  });

  await renderApp({ route: "/trash", tasks: [task] });

  expect(await screen.findByText("28 days left")).toBeOnTheScreen();
});
