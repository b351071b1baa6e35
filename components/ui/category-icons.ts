import type { Category } from "@/api/generated/types.gen";
import type { IconName } from "@/components/ui/icon";

export const CATEGORY_ICONS: Record<Category, IconName> = {
  fuel: "droplet",
  materials: "package",
  meals: "coffee",
  transport: "truck",
  other: "tag",
};
