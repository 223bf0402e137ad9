import { useField } from "formik";

import { RadioGroup } from "./RadioGroup";

/** A RadioGroup for the Formik value `name`. */
export function FormRadioGroup({ name, ...radioGroupProps }) {
  const [{ value }, , { setValue }] = useField(name);
  return <RadioGroup value={value} onChange={setValue} {...radioGroupProps} />;
}
