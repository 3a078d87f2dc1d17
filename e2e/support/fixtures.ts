import { test as base, expect } from '@playwright/test';
import { createInstance } from 'i18next';

import { resources } from '@/lib/i18n/resources';

import { AppDriver } from './AppDriver';

const LARGE_TEXT_SCALE = 1.5;

/** Stands in for the phone's text size setting, which a browser lacks. */
function scaleText(scale) {
  const scaledRules = (globalThis.scaledRules ??= new WeakSet());
  const sheetRules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const rule of [...sheetRules, ...document.querySelectorAll('[style]')]) {
    // Tab labels and badges do not scale on a phone.
    if (!rule.style || scaledRules.has(rule) || rule.closest?.('[role=tablist]')) continue;
    scaledRules.add(rule);
    for (const name of ['fontSize', 'lineHeight']) {
      if (rule.style[name].endsWith('px')) rule.style[name] = `${parseFloat(rule.style[name]) * scale}px`;
    }
  }
}

export const test = base.extend({
  app: async ({ page, request, viewport }, provide) => {
    const insets = viewport.width > 320 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
    await (await page.context().newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));

    await provide(new AppDriver(page, request));

    expect(uncaughtErrors).toEqual([]);
  },

  /** The app's texts in the project's language, as in `translate('common:save')`. */
  translate: async ({ locale }, provide) => {
    await provide(
      await createInstance().init({ resources, lng: locale.slice(0, 2), interpolation: { escapeValue: false } }),
    );
  },

  saveScreenshot: async ({ page }, provide, { project }) => {
    const variant = project.name.replace('screenshots-', '');
    await provide(async (name) => {
      if (variant.startsWith('large-text')) await page.evaluate(scaleText, LARGE_TEXT_SCALE);
      // Overlays animate in JavaScript, which Playwright cannot fast-forward.
      await page.waitForTimeout(500);
      await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
    });
  },
});

export { expect };
