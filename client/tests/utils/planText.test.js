import { addHours } from "date-fns";

import { formatPrice, getPaywallHeading, getPlanStatus } from "../../utils/plans/planText";

test.each([
  [0, "$0"],
  [1200, "$12"],
  [3060, "$30.60"],
  [246_505, "$2,465.05"],
])("%i cents is %s", (cents, expected) => {
  expect(formatPrice(cents)).toBe(expected);
});

test.each([
  [14 * 24, "14 days left"],
  [25, "1 day left"],
  [3, "Less than a day left"],
])("a trial that ends in %i hours shows %s", (hourCount, expected) => {
  const endsAt = addHours(new Date(), hourCount).toISOString();

  expect(getPlanStatus({ tier: "essential", source: "trial", endsAt }).detail).toBe(expected);
});

test.each([
  ["project_limit", "Essential covers 3 projects, and you’re using 5."],
  ["storage_limit", "Essential covers 10 GB, and you’re using 12 GB."],
  ["report_limit", "Essential covers 10 reports a month, and you’ve made them all."],
  ["constructor", "Inviting your crew is free on every plan."],
])("the Paywall's message for the reason %s", (reason, expected) => {
  const plan = {
    tier: "essential",
    limits: { projectCount: 3, storageBytes: 10e9, monthlyReportCount: 10 },
    usage: { projectCount: 5, storageBytes: 12e9, monthlyReportCount: 10 },
  };

  expect(getPaywallHeading(reason, plan).message).toBe(expected);
});
