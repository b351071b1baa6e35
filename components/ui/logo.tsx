import { Image } from "expo-image";
import type { ReactElement } from "react";

import { logoImage } from "@/branding/logo";

export function Logo({ size = 80 }: { size?: number }): ReactElement {
  return (
    <Image source={logoImage} alt="" style={{ width: size, height: size }} />
  );
}
