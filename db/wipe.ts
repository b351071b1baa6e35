import type { Executor } from "./database";
import * as schema from "./schema";

export async function deleteAllRows(executor: Executor): Promise<void> {
  for (const table of Object.values(schema)) {
    await executor.delete(table);
  }
}
