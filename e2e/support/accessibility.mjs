import { AxeBuilder } from "@axe-core/playwright";

const REPORTED_IMPACTS = ["serious", "critical"];
const MAX_HTML_LENGTH = 200;

function describeElement({ html, failureSummary }) {
  return `${html.replace(/ (class|style)="[^"]*"/g, "").slice(0, MAX_HTML_LENGTH)} ${failureSummary.replace(/\s+/g, " ")}`;
}

/** Returns one line for each element with a serious or critical axe violation. `ruleIds` defaults to all rules. */
export async function findSeriousViolations(page, ruleIds) {
  // Legacy mode runs in `page` instead of opening a second page, and skips cross-origin frames.
  const axeBuilder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"], iframes: false });
  if (ruleIds) axeBuilder.withRules(ruleIds);
  const { violations } = await axeBuilder.analyze();
  return violations
    .filter(({ impact }) => REPORTED_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${describeElement(node)}`));
}
