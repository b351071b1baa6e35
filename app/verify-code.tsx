import type { ReactElement } from "react";

import { VerifyCodeScreen } from "@/components/auth/verify-code-screen";

export default function VerifyCodeRoute(): ReactElement {
  return <VerifyCodeScreen />;
}
