import { translator } from "@/i18n/translator";
import type { Clip } from "@/lib/api/group";
import { createQueue } from "@/lib/async/queue";
import { announcer } from "@/services/audio/announcer";
import { downloadClip } from "@/services/backend/clip.service";
import { dropClipFile, writeClipFile } from "@/services/live/clip-file";
import { notifier } from "@/services/notifier";
import { nameOfMember, useLiveStore } from "@/store/live-store";

/** Downloads clips as they are announced, and plays them in that order. */
export class IncomingClips {
  private readonly inTurn = createQueue();
  private wanted = new AbortController();
  private readonly stopWatching = useLiveStore.subscribe(({ muted }, before) => {
    if (muted && !before.muted) this.silence();
  });

  add(clip: Clip): void {
    if (useLiveStore.getState().muted) return;
    const { signal } = this.wanted;
    const download = downloadClip(clip, signal);
    // Its failure is told when its turn comes.
    download.catch(() => {});
    this.inTurn(async () => {
      const audio = await download;
      if (!signal.aborted) await this.play(clip, audio);
    }).catch((error: Error) => {
      if (signal.aborted) return;
      const name = nameOfMember(useLiveStore.getState(), clip.userId);
      notifier.notify(translator.t("live.talk.notPlayed", { name }), error.message);
    });
  }

  close(): void {
    this.stopWatching();
    this.silence();
  }

  private silence(): void {
    this.wanted.abort();
    this.wanted = new AbortController();
    announcer.stopClips("talk");
  }

  private async play({ userId, mediaType }: Clip, audio: Uint8Array<ArrayBuffer>): Promise<void> {
    const uri = writeClipFile(audio, mediaType);
    useLiveStore.setState({ talkerId: userId });
    try {
      await announcer.playClip(uri, "talk");
    } finally {
      useLiveStore.setState({ talkerId: null });
      dropClipFile(uri);
    }
  }
}
