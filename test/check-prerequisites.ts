// Fails by name, before the slow steps, when Chromium or PostgreSQL is missing.
import { getChromiumOptions } from './support/chromium';
import { createScratchDatabase } from './support/database';

async function checkPrerequisites() {
  getChromiumOptions();
  await (await createScratchDatabase()).drop();
}

checkPrerequisites().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
