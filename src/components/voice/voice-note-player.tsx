import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { attempt } from "@/hooks/attempt";
import { announcer } from "@/services/audio/announcer";
import { mediaUri } from "@/services/storage/media";

export function VoiceNotePlayer({ audioFile }: { audioFile: string }): ReactElement {
  const { t } = useTranslation();
  const [playing, setPlaying] = useState(false);

  useEffect(() => {
    if (!playing) return;
    let ended = false;
    const played = mediaUri(audioFile).then((uri) => announcer.playClip(uri));
    void attempt(played, t("voice.playFailed")).then(() => {
      ended = true;
      setPlaying(false);
    });
    return () => {
      if (!ended) announcer.stopClips();
    };
  }, [playing, audioFile, t]);

  return (
    <Button
      large
      kind="plain"
      icon={playing ? "stop" : "play"}
      label={t(playing ? "voice.stop" : "voice.play")}
      onPress={() => setPlaying(!playing)}
    />
  );
}
