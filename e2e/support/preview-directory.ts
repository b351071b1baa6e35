import path from "node:path";

import { ROOT_DIRECTORY } from "@/dev/stack/paths";

export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist");
