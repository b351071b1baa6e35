import type { ExpoConfig } from "expo/config";

import brand from "../branding/brand.json";
import { version } from "../package.json";

const config: ExpoConfig = {
  name: `${brand.appName.en} preview`,
  slug: "raseed-preview",
  version,
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { output: "single", favicon: "../branding/images/logo.png" },
};

export default config;
