import { object, string } from "yup";

import { MAX_ITEM_TITLE_LENGTH } from "./reportItems";
import INPUT_LIMITS from "../../config/inputLimits.json";

export const MAX_REPORT_TITLE_LENGTH = INPUT_LIMITS.ReportUpdate.title.maxLength;
export const MAX_DESCRIPTION_LENGTH = INPUT_LIMITS.ReportItemInput.description.maxLength;

export const PAGE_SIZE_OPTIONS = [
  { value: "letter", label: "Letter" },
  { value: "a4", label: "A4" },
];

// From the paper size data of Unicode CLDR.
const LETTER_REGIONS = ["BZ", "CA", "CL", "CO", "CR", "GT", "MX", "NI", "PA", "PH", "PR", "SV", "US", "VE"];

export const getDefaultPageSize = (locale) =>
  locale.split("-").some((subtag) => LETTER_REGIONS.includes(subtag)) ? "letter" : "a4";

export const reportSchema = object({
  title: string().trim().required("Give the report a title.").max(MAX_REPORT_TITLE_LENGTH, "That title is too long."),
});

export const reportItemSchema = object({
  title: string().trim().max(MAX_ITEM_TITLE_LENGTH, "That title is too long."),
  description: string().trim().max(MAX_DESCRIPTION_LENGTH, "That description is too long."),
});
