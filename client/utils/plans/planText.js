import { addDays, formatISO } from "date-fns";
import { millisecondsInDay } from "date-fns/constants";

import { formatBytes } from "../byteSizes";
import { formatShortDate } from "../dates";
import { canUpgradeResolve, UPGRADE_REASONS } from "./planLimits";
import { formatCount, formatNumber } from "../text";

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

const DEFAULT_PAYWALL_HEADING = {
  icon: "rocket",
  title: "Choose your plan",
  message: "Inviting your crew is free on every plan.",
};

/** "$12" or "$1,030.60". */
export function formatPrice(cents) {
  const fraction = cents % 100 === 0 ? "" : `.${String(cents % 100).padStart(2, "0")}`;
  return `$${formatNumber(Math.floor(cents / 100))}${fraction}`;
}

/** The lines of a tier's card. */
export function listTierFeatures({ projectCount, storageBytes, monthlyReportCount, hasSearch }) {
  const searchFeatures = hasSearch ? ["Search in your own words"] : [];
  if (projectCount === null) return ["Unlimited projects, storage and reports", ...searchFeatures];
  const [projects, storage] = [formatCount(projectCount, "project"), formatBytes(storageBytes)];
  if (monthlyReportCount === 0) return [`Stamped photos, ${projects}, ${storage}`, ...searchFeatures];
  return [`${projects} and ${storage}`, `${formatCount(monthlyReportCount, "PDF report")} a month`, ...searchFeatures];
}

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

function formatReachedLimit(reason, { tier, limits, usage }) {
  const prefix = `${TIER_NAMES[tier]} covers`;
  if (reason === "project_limit" && limits.projectCount !== null) {
    const usedAmount = limits.projectCount === 2 && usage.projectCount === 2 ? "both" : usage.projectCount;
    return `${prefix} ${formatCount(limits.projectCount, "project")}, and you’re using ${usedAmount}.`;
  }
  if (reason === "storage_limit" && limits.storageBytes !== null) {
    return `${prefix} ${formatBytes(limits.storageBytes)}, and you’re using ${formatBytes(usage.storageBytes)}.`;
  }
  if (reason === "report_limit" && limits.monthlyReportCount) {
    return `${prefix} ${formatCount(limits.monthlyReportCount, "report")} a month, and you’ve made them all.`;
  }
  return UPGRADE_REASONS[reason].message;
}

/** The icon, title and message of the Paywall. `reason` is the 402 code that opened it, if any. */
export function getPaywallHeading(reason, plan) {
  if (!canUpgradeResolve(reason)) return DEFAULT_PAYWALL_HEADING;
  return { ...UPGRADE_REASONS[reason], message: formatReachedLimit(reason, plan) };
}

/** The Paywall's main button for the selected `offer`. `kind` is "trial", "purchase", or null when it is disabled. */
export function getPaywallAction({ plan, priceList, offer, canPurchase }) {
  const { seatCount, trialTier, trialDayCount } = priceList;
  if (plan.isTrialAvailable && offer.tier === trialTier && seatCount === 1) {
    const endDate = formatShortDate(formatISO(addDays(new Date(), trialDayCount)));
    const note = `No payment now. Returns to Free on ${endDate}.`;
    return { kind: "trial", label: `Start ${trialDayCount}-day free trial`, note };
  }
  if (plan.subscription?.tier === offer.tier && plan.subscription.seatCount === seatCount) {
    return { kind: null, label: "Your current plan", note: "Choose another plan or number of seats to change it." };
  }
  const label = `Subscribe for ${formatPrice(offer.totalPriceCents)} / month`;
  if (!canPurchase) return { kind: null, label, note: BILLING_ERROR_MESSAGES.billing_unavailable };
  const seatNote = seatCount > 1 ? `${seatCount} seats at ${formatPrice(offer.seatPriceCents)}. ` : "";
  return { kind: "purchase", label, note: `${seatNote}Renews monthly until you cancel in your store account.` };
}
