import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Options that launch the installed Chromium. Playwright downloads no browser of its own. */
export function getLaunchOptions(): { executablePath: string } {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath };
}

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};
