import { resetDevelopmentData } from "../seed/reset-development-data";
import { checkPrerequisites } from "../stack/prerequisites";
import { runCommand } from "../stack/run-command";

runCommand(async () => {
  await checkPrerequisites();
  await resetDevelopmentData();
  console.log("The seed data is restored. Reload the app and sign in again.");
});
