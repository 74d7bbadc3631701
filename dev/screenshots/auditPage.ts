// Measures what a screenshot hides: small touch targets, text that is cut off and text of low contrast.
import type { Page } from 'playwright-core';

/** Runs in the page. It is source text because tsx adds helper calls to the functions that it compiles. */
const AUDIT_SOURCE = `(() => {
  const MINIMUM_TARGET_SIZE = 43.5;
  const MINIMUM_CONTRAST = 4.5;
  const CONTROLS = 'button, input:not([readonly]), [role=switch], [role=radio], [role=tab], [role=slider], [role=button]';
  const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const isShown = (element) => element.checkVisibility() && !element.parentElement.closest('[aria-hidden=true]');
  const parseColor = (text) => text.match(/[\\d.]+/g).map(Number);
  const getLuminance = (color) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
      const level = color[index] / 255;
      return sum + weight * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
    }, 0);
  const findBackground = (element) => {
    const color = parseColor(getComputedStyle(element).backgroundColor);
    return color.length === 3 ? color : findBackground(element.parentElement);
  };

  const findings = [];
  for (const control of [...layer.querySelectorAll(CONTROLS)].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < MINIMUM_TARGET_SIZE)
      findings.push('target ' + Math.round(width) + ' x ' + Math.round(height) + ': ' + control.ariaLabel);
  }
  for (const text of [...layer.querySelectorAll('div[dir], h1[dir]')].filter(isShown)) {
    if (text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 8)
      findings.push('cut off: ' + text.textContent);
    const levels = [parseColor(getComputedStyle(text).color), findBackground(text)].map(getLuminance);
    const contrast = (Math.max(...levels) + 0.05) / (Math.min(...levels) + 0.05);
    if (contrast < MINIMUM_CONTRAST) findings.push('contrast ' + contrast.toFixed(1) + ': ' + text.textContent);
  }
  return findings;
})()`;

/** Returns one line for each finding in the topmost sheet or screen. Canvases are not measured. */
export function auditPage(page: Page): Promise<string[]> {
  return page.evaluate(AUDIT_SOURCE);
}
