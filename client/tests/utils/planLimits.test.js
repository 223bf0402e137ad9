import { getSuggestedTier } from "../../utils/plans/planLimits";

const OFFERS = [{ tier: "essential", limits: { projectCount: 3, storageBytes: 10e9 } }];

test.each`
  tier           | source       | projectCount | storageBytes | reason             | expectedTier
  ${"free"}      | ${"default"} | ${2}         | ${0}         | ${"project_limit"} | ${"essential"}
  ${"free"}      | ${"default"} | ${3}         | ${0}         | ${"project_limit"} | ${"pro"}
  ${"free"}      | ${"default"} | ${3}         | ${1e9}       | ${"storage_limit"} | ${"essential"}
  ${"free"}      | ${"default"} | ${1}         | ${11e9}      | ${"storage_limit"} | ${"pro"}
  ${"essential"} | ${"trial"}   | ${3}         | ${0}         | ${undefined}       | ${"essential"}
  ${"essential"} | ${"trial"}   | ${1}         | ${0}         | ${"report_limit"}  | ${"pro"}
  ${"essential"} | ${"store"}   | ${1}         | ${0}         | ${undefined}       | ${"pro"}
`(
  "$expectedTier is suggested for $reason on $tier ($source) with $projectCount projects and $storageBytes bytes",
  ({ tier, source, reason, expectedTier, ...usage }) => {
    expect(getSuggestedTier({ plan: { tier, source, usage }, offers: OFFERS, reason })).toBe(expectedTier);
  },
);
