import { object, string } from "yup";

import INPUT_LIMITS from "../config/inputLimits.json";

const createLineSchema = ({ maxLength }) => string().trim().max(maxLength, "Use ${max} characters or fewer.");

export const companyFormSchema = object({
  name: createLineSchema(INPUT_LIMITS.CompanyUpdate.name),
  contactLine: createLineSchema(INPUT_LIMITS.CompanyUpdate.contactLine),
});

export const toCompanyFormValues = ({ name, contactLine }) => ({ name: name ?? "", contactLine: contactLine ?? "" });
