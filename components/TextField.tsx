import { useField } from "formik";
import type { ReactNode } from "react";
import { Field, type FieldProps } from "./Field";
import { Input, type InputProps } from "./Input";

interface Props extends InputProps, Pick<FieldProps, "hint"> {
  /** The field's name in the surrounding Formik form. */
  name: string;
}

/** Its error shows from the first submit. Shown on blur, it would move a button from under a press. */
export function TextField({ name, hint, ...props }: Props): ReactNode {
  const [{ value }, { touched, error }, { setValue }] = useField<string>(name);
  const shown = touched ? error : undefined;
  return (
    <Field label={props.label} hint={hint} error={shown}>
      <Input
        value={value}
        onChangeText={(text) => void setValue(text)}
        invalid={shown !== undefined}
        {...props}
      />
    </Field>
  );
}
