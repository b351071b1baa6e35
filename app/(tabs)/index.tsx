import type { ReactElement } from "react";

import { AdvancesScreen } from "@/components/advances/advances-screen";

export default function AdvancesRoute(): ReactElement {
  return <AdvancesScreen />;
}
