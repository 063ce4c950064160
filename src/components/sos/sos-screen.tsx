import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FrostedCard } from "@/components/ui/frosted-card";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { writePhoneNumber } from "@/lib/phone/phone-number";
import { sosMessage } from "@/lib/sos/message";
import { useSosStore } from "@/store/sos-store";

import { EmergencyCall } from "./emergency-call";
import { PositionCard } from "./position-card";
import { SosCountdown } from "./sos-countdown";
import { useSosPosition } from "./use-sos-position";
import { useSosText } from "./use-sos-text";

export function SosScreen(): ReactElement {
  const { t } = useTranslation();
  const contacts = useSosStore((sos) => sos.contacts);
  const position = useSosPosition();
  const { phase, send, cancel } = useSosText();
  const untextable = phase === "unavailable" || phase === "failed";

  const footer =
    phase === "counting" ? (
      <SosCountdown onEnd={send} onCancel={cancel} />
    ) : (
      <>
        <Note kind={untextable ? "error" : "warning"} text={t(`sos.outcome.${phase}`)} />
        {phase !== "unavailable" && (
          <Button large icon="chatbubble" label={t("sos.send")} busy={phase === "opening"} onPress={send} />
        )}
      </>
    );

  return (
    <Screen back title={t("sos.title")} footer={footer}>
      <EmergencyCall onUse={cancel} />
      {position && <PositionCard {...position} onUse={cancel} />}
      {position && untextable && (
        <FrostedCard className="gap-2 p-4">
          <AppText selectable variant="small">
            {sosMessage(position.fix, position.now)}
          </AppText>
          {contacts.map(({ id, name, phone }) => (
            <AppText key={id} selectable variant="label">
              {name}: {writePhoneNumber(phone)}
            </AppText>
          ))}
        </FrostedCard>
      )}
    </Screen>
  );
}
