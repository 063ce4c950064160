import { type ReactElement, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { useNight, usePalette } from "@/hooks/use-palette";

import { AppText } from "./app-text";

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown inside the field, after the text. */
  unit?: string;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, unit, hint, error, onFocus, onBlur, ...input }: TextFieldProps): ReactElement {
  const palette = usePalette();
  const night = useNight();
  const [focused, setFocused] = useState(false);
  const border = error ? "border-danger" : focused ? "border-accent" : "border-outline";
  const note = error ?? hint;
  return (
    <View className="gap-1.5">
      <AppText variant="label" tone="muted" aria-hidden>
        {label}
      </AppText>
      <View
        className={`flex-row items-center rounded-xl bg-background ${border} ${focused ? "border-2" : "border p-px"}`}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={unit}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accent}
          keyboardAppearance={night ? "dark" : "light"}
          textAlignVertical={input.multiline ? "top" : "center"}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-3 py-2.5 font-regular text-[16px] text-text web:outline-none ${input.multiline ? "min-h-20" : "min-h-11"}`}
          {...input}
        />
        {unit !== undefined && (
          <AppText tone="muted" className="pr-3" aria-hidden>
            {unit}
          </AppText>
        )}
      </View>
      {note !== undefined && (
        <AppText variant="small" tone={error ? "danger" : "muted"} role={error ? "alert" : undefined}>
          {note}
        </AppText>
      )}
    </View>
  );
}
