import { zodResolver } from "@hookform/resolvers/zod";
import type { ComponentProps, ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import type { TextField } from "@/components/ui/text-field";
import type { ServerChange } from "@/hooks/mutations/use-server-change";
import type { FieldRule } from "@/lib/account/forms";
import { refusedInput } from "@/services/backend/backend-error";

interface OneFieldFormProps {
  field: ComponentProps<typeof TextField>;
  rule: FieldRule;
  initial?: string;
  button: Omit<ComponentProps<typeof Button>, "onPress" | "busy">;
  change: ServerChange;
  /** Sends as soon as the text passes the rule, as when the phone fills in an SMS code. */
  sendsItself?: boolean;
  onType?(text: string): void;
  onDone?(value: string): void;
}

/** A field, and the button that sends it to the server. The text stays when the call fails. */
export function OneFieldForm(props: OneFieldFormProps): ReactElement {
  const { field, rule, initial = "", button, change, sendsItself, onType, onDone } = props;
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    defaultValues: { text: initial },
    resolver: zodResolver(z.object({ text: rule })),
  });
  const { isSubmitted } = formState;

  const send = handleSubmit(({ text }) => {
    if (change.isPending) return;
    change.mutate(text, {
      onSuccess: () => onDone?.(text),
      onError: (error) => refusedInput(error) && setError("text", { message: error.message }),
    });
  });
  const type = (text: string): void => {
    setValue("text", text, { shouldValidate: isSubmitted });
    onType?.(text);
    if (sendsItself && rule.safeParse(text).success) void send();
  };

  return (
    <>
      <FormTextField
        control={control}
        name="text"
        autoCorrect={false}
        onChangeText={type}
        onSubmitEditing={() => void send()}
        {...field}
      />
      <Button {...button} busy={change.isPending} onPress={send} />
    </>
  );
}
