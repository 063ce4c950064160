import type { ComponentProps, ReactElement } from "react";
import { type Control, type FieldPathByValue, type FieldValues, useController } from "react-hook-form";

import { TextField } from "./text-field";

interface FormTextFieldProps<Fields extends FieldValues, Checked> extends ComponentProps<typeof TextField> {
  control: Control<Fields, unknown, Checked>;
  name: FieldPathByValue<Fields, string>;
}

export function FormTextField<Fields extends FieldValues, Checked>({
  control,
  name,
  ...props
}: FormTextFieldProps<Fields, Checked>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error?.message} {...props} />
  );
}
