import { addDays, formatISO } from "date-fns";

import { formatBytes } from "../byteSizes";
import { formatShortDate } from "../dates";
import { canUpgradeResolve, isTrialOffer, SEAT_CHANGE_REASON, UPGRADE_REASONS } from "./planLimits";
import { BILLING_ERROR_MESSAGES, TIER_NAMES } from "./planText";
import { formatCount, formatNumber } from "../text";

const NO_BREAK_SPACE = "\u00a0";
const DEFAULT_HEADING = {
  icon: "rocket",
  title: "Choose your plan",
  message: "Inviting your crew is free on every plan.",
};
const SEAT_CHANGE_HEADING = {
  icon: "people",
  title: "Seats for your crew",
  message: "Each seat gives one person the plan for their own projects.",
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
  const projects = formatCount(projectCount, "project");
  const storage = formatBytes(storageBytes).replace(" ", NO_BREAK_SPACE);
  if (monthlyReportCount === 0) return [`Stamped photos, ${projects}, ${storage}`, ...searchFeatures];
  return [`${projects} and ${storage}`, `${formatCount(monthlyReportCount, "PDF report")} a month`, ...searchFeatures];
}

function formatReachedLimit(reason, { tier, source, trialEndsAt, limits, usage }) {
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
  const { message } = UPGRADE_REASONS[reason];
  return source === "default" && trialEndsAt ? `Your trial ended ${formatShortDate(trialEndsAt)}. ${message}` : message;
}

/** The icon, title and message of the Paywall. `reason` is that of `openPaywall`. */
export function getPaywallHeading(reason, plan) {
  if (reason === SEAT_CHANGE_REASON) return SEAT_CHANGE_HEADING;
  if (!canUpgradeResolve(reason)) return DEFAULT_HEADING;
  return { ...UPGRADE_REASONS[reason], message: formatReachedLimit(reason, plan) };
}

/** The Paywall's main button for the selected `offer`. `kind` is "trial", "purchase", or null when it is disabled. */
export function getPaywallAction({ plan, priceList, offer, canPurchase }) {
  const { seatCount, trialDayCount } = priceList;
  if (isTrialOffer({ plan, priceList, tier: offer.tier })) {
    const endDate = formatShortDate(formatISO(addDays(new Date(), trialDayCount)));
    const note = `No payment now. Returns to Free on ${endDate}.`;
    return { kind: "trial", label: `Start ${trialDayCount}-day free trial`, note };
  }
  if (plan.subscription?.tier === offer.tier && plan.subscription.seatCount === seatCount) {
    return { kind: null, label: "Your current plan", note: "Choose another plan or number of seats to change it." };
  }
  if (plan.source === "seat" && plan.tier === offer.tier && seatCount === 1) {
    return { kind: null, label: "Your current plan", note: `${plan.payerName} pays for your seat.` };
  }
  const label = `${plan.subscription ? "Change to" : "Subscribe for"} ${formatPrice(offer.totalPriceCents)} / month`;
  if (!canPurchase) return { kind: null, label, note: BILLING_ERROR_MESSAGES.billing_unavailable };
  const seats = seatCount > 1 ? `${seatCount} seats at ${formatPrice(offer.seatPriceCents)}` : "1 seat";
  const note = `${TIER_NAMES[offer.tier]}, ${seats}. Renews monthly until you cancel in your store account.`;
  return { kind: "purchase", label, note };
}
