import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { createTemporaryDirectory, PLATFORMS, runExpoTool } from './project';

const MAX_BYTECODE_BYTES = 6_000_000;

const FORBIDDEN_SOURCE_PATTERNS = {
  LokiJS: /\/lokijs\//,
  'react-native-web': /\/react-native-web\//,
  'preview or test code': /^\/(benchmarks|dev|e2e|tests)\/|^\/src\/.*\.test\./,
};

const outputDirectory = createTemporaryDirectory();
runExpoTool('expo', 'export', '--source-maps', '--output-dir', outputDirectory);

function readOutputFile(relativePath: string): string {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

for (const platform of PLATFORMS) {
  describe(`${platform} bundle`, () => {
    const bundlePath: string = JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform]
      .bundle;
    const sources: string[] = JSON.parse(readOutputFile(`${bundlePath}.map`)).sources;

    it('is Hermes bytecode', () => {
      assert.equal(path.extname(bundlePath), '.hbc');
    });

    it('is at most 6 MB', (context) => {
      const byteCount = statSync(path.join(outputDirectory, bundlePath)).size;
      context.diagnostic(`${byteCount} bytes, ${sources.length} modules`);
      assert.ok(
        byteCount <= MAX_BYTECODE_BYTES,
        `byteCount ${byteCount} exceeds ${MAX_BYTECODE_BYTES}`,
      );
    });

    for (const requiredSource of ['/src/app/_layout.tsx', '/src/device/deviceServices.ts']) {
      it(`contains ${requiredSource}`, () => {
        assert.ok(sources.includes(requiredSource));
      });
    }

    for (const [name, pattern] of Object.entries(FORBIDDEN_SOURCE_PATTERNS)) {
      it(`contains no ${name}`, () => {
        assert.deepEqual(
          sources.filter((source) => pattern.test(source)),
          [],
        );
      });
    }
  });
}
