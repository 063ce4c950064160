import type { ReactElement } from "react";

import { SaveRecordingForm } from "@/components/ride/save-recording-form";

export default function SaveRecordingRoute(): ReactElement {
  return <SaveRecordingForm />;
}
