import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

function findChromiumExecutable() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('No chromium on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export const chromiumLaunchOptions = {
  executablePath: findChromiumExecutable(),
  // Phones do not hint fonts, and hinting changes the width of text.
  args: ['--font-render-hinting=none'],
};
