import { runInNewContext } from 'node:vm';
import type { Listing } from '@giebel/core';
import { parseListingPage } from './parser/parseListingPage';
import type { PageSource } from './ports';

const PARSE_TIMEOUT_MS = 3000;

/** Unlike the pool's timeout, that of node:vm excludes the thread's start and keeps the thread alive. */
export default function runParseTask(source: PageSource): Listing | null {
  return runInNewContext(
    'parseListingPage(source)',
    { parseListingPage, source },
    { timeout: PARSE_TIMEOUT_MS },
  );
}
