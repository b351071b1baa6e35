import brandJson from "./brand.json";

export interface BrandColors {
  accent: string;
  /** A background for accent-colored text and icons. */
  accentTint: string;
  /** Text and icons on the accent. */
  onAccent: string;
}

export interface Brand {
  appName: Record<"ar" | "en", string>;
  companyName: Record<"ar" | "en", string>;
  /** The URL scheme of deep links. */
  scheme: string;
  iosBundleIdentifier: string;
  androidPackage: string;
  colors: Record<"light" | "dark", BrandColors>;
}

export const brand: Brand = brandJson;
