import { millisecondsInDay } from "date-fns/constants";

import { formatBytes } from "../byteSizes";
import { formatShortDate } from "../dates";
import { formatCount, formatNumber } from "../text";

// The server refuses a photo that does not fit, so uploads stop before the usage reaches the limit.
const STORAGE_WARNING_RATIO = 0.9;
// The notice appears this long before the end of a trial, and stays this long after it.
const TRIAL_NOTICE_PERIOD_MS = 3 * millisecondsInDay;

export const TIER_NAMES = { free: "Free", essential: "Essential", pro: "Pro" };

export const BILLING_ERROR_MESSAGES = {
  billing_unavailable: "Purchases aren’t available in this app. Ask whoever runs Snapline for you to change your plan.",
  store_failed: "The store couldn’t finish that, and your plan hasn’t changed. Try again.",
  purchase_not_applied: "You paid, but we couldn’t reach Snapline. Tap Restore purchases when you have signal.",
  invalid_purchase: "The store didn’t confirm that purchase, so your plan hasn’t changed.",
  purchase_expired: "Your subscription has ended. Choose a plan to start again.",
  purchase_in_use: "That subscription belongs to another Snapline account. Sign in with that one to use it.",
  trial_unavailable: "This account has already had its free trial.",
};

function formatTrialRemainder(endsAt) {
  const dayCount = Math.round((Date.parse(endsAt) - Date.now()) / millisecondsInDay);
  return dayCount < 1 ? "Less than a day left" : `${formatCount(dayCount, "day")} left`;
}

/** `{ name: "Essential trial", detail: "9 days left" }`. `detail` can be null. */
export function getPlanStatus({ tier, source, endsAt, payerName, trialEndsAt, subscription }) {
  const tierName = TIER_NAMES[tier];
  if (source === "trial") return { name: `${tierName} trial`, detail: formatTrialRemainder(endsAt) };
  const name = `${tierName} plan`;
  if (source === "default") return { name, detail: trialEndsAt && `Trial ended ${formatShortDate(trialEndsAt)}` };
  if (source === "seat") return { name, detail: `Seat from ${payerName}` };
  if (endsAt) return { name, detail: `${subscription.willRenew ? "Renews" : "Ends"} ${formatShortDate(endsAt)}` };
  return { name, detail: subscription.seatCount > 1 ? formatCount(subscription.seatCount, "seat") : null };
}

/** "3 of 10 reports", or "3 reports" without a limit. */
export const formatUsage = (usedCount, limit, noun) =>
  limit === null ? formatCount(usedCount, noun) : `${formatNumber(usedCount)} of ${formatCount(limit, noun)}`;

/** `["2.4 GB of 10 GB", "2 of 3 projects", "3 of 10 reports"]`. */
export function listUsageTexts({ limits, usage }) {
  const storageSuffix = limits.storageBytes === null ? "stored" : `of ${formatBytes(limits.storageBytes)}`;
  return [
    `${formatBytes(usage.storageBytes)} ${storageSuffix}`,
    formatUsage(usage.projectCount, limits.projectCount, "project"),
    limits.monthlyReportCount > 0 && formatUsage(usage.monthlyReportCount, limits.monthlyReportCount, "report"),
  ].filter(Boolean);
}

/** Explains the most urgent limit that the usage is close to or over. Returns null when there is none. */
export function getUsageWarning({ limits, usage }) {
  const storageRatio = usage.storageBytes / (limits.storageBytes ?? Infinity);
  if (storageRatio >= 1) return "Storage is full. Everything stays readable, and new photos wait on the phone.";
  if (storageRatio >= STORAGE_WARNING_RATIO) return "Storage is almost full. Photos that don’t fit wait on the phone.";
  const isOverProjectLimit = usage.projectCount > (limits.projectCount ?? Infinity);
  return isOverProjectLimit ? "All your projects keep working. A new one needs a bigger plan." : null;
}

/** Returns null unless the account is about to return to Free from its trial, or just has. */
export function getTrialNotice({ source, trialEndsAt }) {
  if (!trialEndsAt || Math.abs(Date.parse(trialEndsAt) - Date.now()) > TRIAL_NOTICE_PERIOD_MS) return null;
  const date = formatShortDate(trialEndsAt);
  if (source === "trial") return `Your trial ends ${date}. Your photos and reports stay.`;
  return source === "default" ? `Your trial ended ${date}. Your photos and reports stay.` : null;
}
