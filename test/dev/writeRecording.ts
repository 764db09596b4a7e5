import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Writes `files` to a directory that lasts for the current test. An array is written as JSON. */
export function writeRecording(files: Record<string, unknown[] | string | Buffer>): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'raintree-recording-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [fileName, content] of Object.entries(files)) {
    writeFileSync(path.join(directory, fileName), Array.isArray(content) ? JSON.stringify(content) : content);
  }
  return directory;
}
