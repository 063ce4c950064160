import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { SettingCard } from "@/components/settings/setting-card";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { useCheckCode, useSendCode } from "@/hooks/mutations/use-account-changes";
import { useCountdown } from "@/hooks/use-countdown";
import { phoneRule, smsCodeRule } from "@/lib/account/forms";
import { writePhoneNumber } from "@/lib/phone/phone-number";
import { phoneRegion } from "@/services/phone-region";

import { OneFieldForm } from "./one-field-form";

/** A new code ends the one that is on its way, and a number gets only five an hour. */
const RESEND_WAIT_SEC = 30;

function PhoneStep({ phone, onSent }: { phone: string; onSent(phone: string): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SettingCard icon="call-outline" title={t("account.phone.title")} hint={t("account.phone.about")}>
        <OneFieldForm
          field={{
            label: t("account.phone.label"),
            hint: t("account.phone.hint"),
            inputMode: "tel",
            autoComplete: "tel",
          }}
          initial={writePhoneNumber(phone)}
          rule={phoneRule(phoneRegion())}
          button={{ icon: "chatbubble-outline", label: t("account.phone.send") }}
          change={useSendCode()}
          onDone={onSent}
        />
      </SettingCard>
      <SettingCard icon="key-outline" title={t("account.recover.title")} hint={t("account.recover.about")} />
    </>
  );
}

function ResendButton({ phone, onSent }: { phone: string; onSent(): void }): ReactElement {
  const { t } = useTranslation();
  const seconds = useCountdown(RESEND_WAIT_SEC);
  const { mutate, isPending } = useSendCode();
  return seconds > 0 ? (
    <AppText tone="muted" className="py-3 text-center">
      {t("account.code.resendIn", { seconds })}
    </AppText>
  ) : (
    <Button
      kind="plain"
      label={t("account.code.resend")}
      busy={isPending}
      onPress={() => mutate(phone, { onSuccess: onSent })}
    />
  );
}

function CodeStep({ phone, onResent, onBack }: { phone: string; onResent(): void; onBack(): void }): ReactElement {
  const { t } = useTranslation();
  const unbroken = writePhoneNumber(phone).replaceAll(" ", "\u00a0");
  return (
    <>
      <SettingCard
        icon="chatbubble-ellipses-outline"
        title={t("account.code.title")}
        hint={t("account.code.about", { phone: unbroken })}
      >
        <OneFieldForm
          // React Native turns this into iOS's oneTimeCode and Android's sms-otp.
          field={{
            label: t("account.code.label"),
            inputMode: "numeric",
            autoComplete: "one-time-code",
            autoFocus: true,
          }}
          rule={smsCodeRule()}
          button={{ icon: "log-in-outline", label: t("account.signIn") }}
          change={useCheckCode(phone)}
          sendsItself
        />
      </SettingCard>
      <ResendButton phone={phone} onSent={onResent} />
      <Button kind="plain" label={t("account.code.changeNumber")} onPress={onBack} />
    </>
  );
}

/** Registering, signing in and recovering are the same two steps. */
export function SignIn(): ReactElement {
  const [{ phone, codesSent }, setSent] = useState({ phone: "", codesSent: 0 });
  if (codesSent === 0) return <PhoneStep phone={phone} onSent={(to) => setSent({ phone: to, codesSent: 1 })} />;
  return (
    <CodeStep
      key={codesSent}
      phone={phone}
      onResent={() => setSent({ phone, codesSent: codesSent + 1 })}
      onBack={() => setSent({ phone, codesSent: 0 })}
    />
  );
}
