import { afterAll } from 'vitest';
import { closeSharedBrowser } from './shared-browser';

// A setup file runs for each test file. Without isolation, an imported module runs only for the first.
afterAll(closeSharedBrowser);
