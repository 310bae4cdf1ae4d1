import { createTestContext } from "../../../dev/testing/createTestContext";
import { createSentEstimate, signTestEstimate } from "../../../dev/testing/estimateFixtures";
import { createTestCustomer } from "../../../dev/testing/fixtures";
import { recordBackup } from "../backup/backupStatus";
import { getTimestamp } from "../clock";
import { createVariant } from "../estimates/copyEstimate";
import { markEstimateSent } from "../estimates/estimateStatus";
import { recordEstimateActivity } from "../estimates/recordEstimateActivity";
import { requestNotificationPermissionIfUseful } from "./notificationPermission";
import { startNotificationSync } from "./notificationSync";
import { dismissReminderBanner, listReminderBanners, setReminderSwitch } from "./reminders";

let context;
let controls;

beforeEach(async () => {
  context = await createTestContext({ date: "2027-05-01" });
  ({ controls } = context.device);
});

describe("scheduled notifications", () => {
  let sync;

  async function listFireTimes(kind) {
    await sync.waitUntilIdle();
    const notifications = controls.getScheduledNotifications().filter(({ data }) => data.kind === kind);
    return notifications.map(({ fireAt }) => fireAt).sort((first, second) => first - second);
  }

  beforeEach(() => {
    controls.setPermission("notifications", "granted");
    sync = startNotificationSync(context);
  });

  afterEach(() => sync.stop());

  test.each([
    ["quiet", new Date(2027, 4, 8, 9)],
    ["expiring", new Date(2027, 4, 29, 9)],
  ])("sending an estimate schedules its %s reminder", async (kind, expectedTime) => {
    await createSentEstimate(context);
    expect(await listFireTimes(kind)).toEqual([expectedTime]);
  });

  test("activity postpones the quiet reminder", async () => {
    const estimateId = await createSentEstimate(context);
    controls.setDate("2027-05-05");
    await recordEstimateActivity(context, { estimateId });
    expect(await listFireTimes("quiet")).toEqual([new Date(2027, 4, 12, 9)]);
  });

  test("there is no quiet reminder after the estimate would have expired", async () => {
    const estimateId = await createSentEstimate(context);
    controls.setDate("2027-05-28");
    await recordEstimateActivity(context, { estimateId });
    expect(await listFireTimes("quiet")).toEqual([]);
  });

  test("the variants of a job share one reminder", async () => {
    const estimateId = await createVariant(context, { estimateId: await createSentEstimate(context) });
    await markEstimateSent(context, { estimateId });
    expect(await listFireTimes("expiring")).toHaveLength(1);
  });

  test("accepting another variant cancels the reminders", async () => {
    await signTestEstimate(context, await createVariant(context, { estimateId: await createSentEstimate(context) }));
    expect([...(await listFireTimes("quiet")), ...(await listFireTimes("expiring"))]).toEqual([]);
  });

  test("switching a kind off cancels it", async () => {
    await createSentEstimate(context);
    await setReminderSwitch(context, { kind: "quiet", isEnabled: false });
    expect(await listFireTimes("quiet")).toEqual([]);
  });

  test("a backup postpones the backup reminder by a week", async () => {
    await createTestCustomer(context);
    controls.setDate("2027-05-06");
    await recordBackup(context, { backup: { createdAt: getTimestamp(context) } });
    expect((await listFireTimes("backup"))[0]).toEqual(new Date(2027, 4, 13, 9));
  });

  test("an overdue backup reminder recurs weekly", async () => {
    await createTestCustomer(context);
    controls.setDate("2027-05-18");
    await createTestCustomer(context);
    expect((await listFireTimes("backup")).slice(0, 2)).toEqual([new Date(2027, 4, 22, 9), new Date(2027, 4, 29, 9)]);
  });

  test("only the soonest 60 are scheduled", async () => {
    for (let count = 0; count < 35; count += 1) await createSentEstimate(context);
    expect(await listFireTimes("quiet")).toHaveLength(35);
    expect(controls.getScheduledNotifications()).toHaveLength(60);
  });

  test("a commit that changes no reminder schedules nothing", async () => {
    await createSentEstimate(context);
    await sync.waitUntilIdle();
    const callCount = controls.getCalls("notifications.schedule").length;
    await createTestCustomer(context);
    await sync.waitUntilIdle();
    expect(controls.getCalls("notifications.schedule")).toHaveLength(callCount);
  });

  test("a failed call is repeated after the next commit", async () => {
    controls.failNext("notifications.schedule");
    await createTestCustomer(context);
    await sync.waitUntilIdle();
    await createTestCustomer(context);
    expect((await listFireTimes("backup"))[0]).toEqual(new Date(2027, 4, 8, 9));
  });
});

describe("the permission prompt", () => {
  test("is not shown before there is a reminder", async () => {
    await requestNotificationPermissionIfUseful(context);
    expect(controls.getCalls("notifications.requestPermission")).toHaveLength(0);
  });

  test("is shown once when there is a reminder", async () => {
    await createSentEstimate(context);
    await requestNotificationPermissionIfUseful(context);
    await requestNotificationPermissionIfUseful(context);
    expect(controls.getCalls("notifications.requestPermission")).toHaveLength(1);
  });

  test("is shown once on Android, which reports a permission that was never requested as denied", async () => {
    jest
      .spyOn(context.device.notifications, "getPermission")
      .mockResolvedValue({ status: "denied", canAskAgain: true });
    await createSentEstimate(context);
    await requestNotificationPermissionIfUseful(context);
    await requestNotificationPermissionIfUseful(context);
    expect(controls.getCalls("notifications.requestPermission")).toHaveLength(1);
  });
});

describe("banners", () => {
  const listKinds = async () => (await listReminderBanners(context)).map((reminder) => reminder.kind).sort();

  beforeEach(async () => {
    controls.setPermission("notifications", "denied");
    await createSentEstimate(context);
    controls.setDate("2027-05-08");
  });

  test("list the due reminders when notifications are denied", async () => {
    expect(await listKinds()).toEqual(["backup", "quiet"]);
  });

  test("are absent when notifications are allowed", async () => {
    controls.setPermission("notifications", "granted");
    expect(await listKinds()).toEqual([]);
  });

  describe("that were dismissed", () => {
    beforeEach(async () => {
      for (const { id } of await listReminderBanners(context)) await dismissReminderBanner(context, { reminderId: id });
    });

    test("stay hidden for a week", async () => {
      controls.setDate("2027-05-14");

      expect(await listKinds()).toEqual([]);
    });

    test("return after a week only for the backup", async () => {
      controls.setDate("2027-05-15");

      expect(await listKinds()).toEqual(["backup"]);
    });
  });
});
