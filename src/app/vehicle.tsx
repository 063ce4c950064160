import type { ReactElement } from "react";

import { VehicleForm } from "@/components/vehicle/vehicle-form";

export default function VehicleRoute(): ReactElement {
  return <VehicleForm />;
}
