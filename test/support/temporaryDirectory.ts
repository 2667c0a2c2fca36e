import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function createTemporaryDirectory() {
  return mkdtempSync(path.join(tmpdir(), 'menkou-test-'));
}

export function removeDirectory(directory: string) {
  rmSync(directory, { recursive: true, force: true });
}
