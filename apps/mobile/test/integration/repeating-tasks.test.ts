import { range } from "es-toolkit";

import { scheduleTask } from "@/domain/schedule/actions";
import { completeTasks } from "@/domain/tasks/progress";
import { parseTimeRange } from "@/lib/time";

import { SimulatedDevice } from "./simulated-device";
import { address } from "./test-server";
import { ApiUser } from "../../../../e2e/support/api-user";

const SUNDAY_MORNING = parseTimeRange("2099-01-11T10:00Z", "2099-01-11T11:00Z");

let devices: SimulatedDevice[];

afterEach(() => devices.forEach((device) => device.account.close()));

async function syncDevices() {
  for (const device of devices) {
    await device.runCycle();
  }
}

test.each([true, false])(
  "a series keeps its time when a moved block is completed on another device (synced first: %s)",
  async (isSyncedFirst) => {
    const user = await ApiUser.signUp(address);
    const [taskId] = await user.pushRows("tasks", [
      {
        title: "Call home",
        recurrenceRule: "FREQ=WEEKLY;BYDAY=SA",
        scheduledStart: "2099-01-10T20:00:00.000Z",
        scheduledEnd: "2099-01-10T21:00:00.000Z",
      },
    ]);
    devices = range(2).map(
      () => new SimulatedDevice({ apiUrl: address.apiUrl, user, appliedChanges: new Map() }),
    );
    const [laptop, phone] = devices;
    await Promise.all(devices.map((device) => device.restartApp()));
    await syncDevices();
    await laptop.commitAction((context) => scheduleTask(context, taskId, SUNDAY_MORNING));
    if (isSyncedFirst) {
      await syncDevices();
    }

    await phone.commitAction((context) => completeTasks(context, [taskId]));
    await syncDevices();

    expect(await user.pullRows("tasks")).toMatchObject([
      { scheduledStart: "2099-01-17T20:00:00.000Z", repeatAnchor: null },
    ]);
  },
);
