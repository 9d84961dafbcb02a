const STEP_MS = 100;
/** The real time that replies and renders get after each step. */
const STEP_TIMEOUT_MS = 1000;

/**
 * Stops the page's timers, so that a deadline is measured in page time, which load cannot consume.
 * Call `page.clock.install()` before the app starts a timer that it will clear.
 */
export async function pausePageClock({ page }) {
  // `pauseAt` refuses a past time, so the time is held still until it has run.
  const nowMs = await page.evaluate('Date.now()');
  await page.clock.setFixedTime(nowMs);
  await page.clock.pauseAt(nowMs);
  await page.clock.setSystemTime(nowMs);
}

/** Steps the paused clock until `text` is visible. Rejects if that needs more than `limitMs`. */
export async function waitForTextWithin(app, text, limitMs) {
  for (let elapsedMs = 0; elapsedMs < limitMs; elapsedMs += STEP_MS) {
    const isVisible = await app.waitForText(text, STEP_TIMEOUT_MS).then(
      () => true,
      () => false,
    );
    if (isVisible) {
      return;
    }
    await app.page.clock.runFor(STEP_MS);
  }
  await app.waitForText(text);
}
