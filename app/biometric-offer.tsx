import type { ReactElement } from "react";

import { BiometricOfferScreen } from "@/components/auth/biometric-offer-screen";

export default function BiometricOfferRoute(): ReactElement {
  return <BiometricOfferScreen />;
}
