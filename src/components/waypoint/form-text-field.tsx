import type { ComponentProps, ReactElement } from "react";
import { type Control, useController } from "react-hook-form";

import { TextField } from "@/components/ui/text-field";
import type { WaypointEdit, WaypointFields } from "@/lib/waypoint/waypoint-form";

interface FormTextFieldProps extends ComponentProps<typeof TextField> {
  control: Control<WaypointFields, unknown, WaypointEdit>;
  name: "name" | "description" | "limit";
}

export function FormTextField({ control, name, ...props }: FormTextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error?.message} {...props} />
  );
}
