import type { ReactElement } from "react";

import { SignInScreen } from "@/components/auth/sign-in-screen";

export default function SignInRoute(): ReactElement {
  return <SignInScreen />;
}
