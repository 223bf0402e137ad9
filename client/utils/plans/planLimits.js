/** The 402 codes that the user can resolve by upgrading their own plan. */
export const UPGRADE_REASONS = {
  project_limit: {
    icon: "business",
    title: "Room for your next job",
    message: "You’re using all the projects that your plan covers.",
  },
  storage_limit: {
    icon: "cloud",
    title: "Room for more photos",
    message: "Your cloud storage is full.",
  },
  report_limit: {
    icon: "document-text",
    title: "Keep the reports coming",
    message: "This month’s reports are used up.",
  },
  reports_not_included: {
    icon: "document-text",
    title: "Send reports with your logo",
    message: "PDF reports come with Essential and Pro.",
  },
  search_not_included: {
    icon: "search",
    title: "Find any photo in seconds",
    message: "Essential and Pro let you search in your own words.",
  },
};

/** The reason of a Paywall that was opened to change the number of seats. */
export const SEAT_CHANGE_REASON = "seat_change";

/** The text of every 402 code. */
export const PLAN_LIMIT_MESSAGES = {
  ...Object.fromEntries(Object.entries(UPGRADE_REASONS).map(([code, { message }]) => [code, message])),
  owner_storage_limit: "The project owner’s storage is full. Ask them to upgrade.",
  new_owner_project_limit: "Their plan has no room for another project. Ask them to upgrade first.",
  new_owner_storage_limit: "Their plan doesn’t have enough storage for this project. Ask them to upgrade first.",
};

export const canUpgradeResolve = (code) => Object.hasOwn(UPGRADE_REASONS, code);

export const isStorageLimit = (code) => code === "storage_limit" || code === "owner_storage_limit";

/** Whether choosing `tier` starts the trial, which covers one seat. */
export const isTrialOffer = ({ plan, priceList, tier }) =>
  plan.isTrialAvailable && tier === priceList.trialTier && priceList.seatCount === 1;

/** The tier that the Paywall preselects. Essential must be an upgrade, and have room for what `reason` refused. */
export function getSuggestedTier({ plan: { tier, source, subscription, usage }, offers, reason }) {
  if (reason === SEAT_CHANGE_REASON && subscription) return subscription.tier;
  const { limits } = offers.find((offer) => offer.tier === "essential");
  const isUpgrade = tier === "free" || (source === "trial" && !canUpgradeResolve(reason));
  const requiredProjectCount = usage.projectCount + (reason === "project_limit" ? 1 : 0);
  const hasCapacity = requiredProjectCount <= limits.projectCount && usage.storageBytes < limits.storageBytes;
  return isUpgrade && hasCapacity ? "essential" : "pro";
}
