import { addHours } from "date-fns";

import { getPlanStatus, getTrialNotice, getUsageWarning } from "../../utils/plans/planText";

const formatTimeFromNow = (hourCount) => addHours(new Date(), hourCount).toISOString();

test.each([
  [14 * 24, "14 days left"],
  [25, "1 day left"],
  [3, "Less than a day left"],
])("a trial that ends in %i hours shows %s", (hourCount, expected) => {
  expect(getPlanStatus({ tier: "essential", source: "trial", endsAt: formatTimeFromNow(hourCount) }).detail).toBe(
    expected,
  );
});

test.each([
  ["trial", 73, null],
  ["trial", 71, expect.stringMatching(/^Your trial ends/)],
  ["store", 71, null],
  ["default", -71, expect.stringMatching(/^Your trial ended/)],
  ["default", -73, null],
])("the notice of a plan from the source %s, %i hours before the end of the trial", (source, hourCount, expected) => {
  expect(getTrialNotice({ source, trialEndsAt: formatTimeFromNow(hourCount) })).toEqual(expected);
});

test.each([
  [{ projectCount: 2, storageBytes: 100e6 }, null],
  [{ projectCount: 2, storageBytes: 199.6e6 }, expect.stringMatching(/^Storage is almost full/)],
  [{ projectCount: 3, storageBytes: 1e9 }, expect.stringMatching(/^Storage is full/)],
  [{ projectCount: 3, storageBytes: 0 }, expect.stringMatching(/^All your projects keep working/)],
])("the warning for the usage %j on Free", (usage, expected) => {
  expect(getUsageWarning({ limits: { projectCount: 2, storageBytes: 200e6 }, usage })).toEqual(expected);
});

test("a plan without limits has no usage warning", () => {
  const limits = { projectCount: null, storageBytes: null };

  expect(getUsageWarning({ limits, usage: { projectCount: 40, storageBytes: 1e12 } })).toBeNull();
});
