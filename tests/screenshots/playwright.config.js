import { defineConfig } from '@playwright/test';
import browserConfig from '../browser/playwright.config.js';

export default defineConfig(browserConfig, {
  globalSetup: ['../browser/support/globalSetup.js', './support/seedTemplate.js'],
  outputDir: '../../build/screenshot-failures',
});
