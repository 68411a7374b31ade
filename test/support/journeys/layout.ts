import type { Page } from '@playwright/test';

/** Returns the visible controls that are narrower or shorter than `minSize` CSS pixels. */
export function findSmallTargets(page: Page, minSize: number): Promise<string[]> {
  const roles = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
  return page
    .locator(['input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join())
    .filter({ visible: true })
    .evaluateAll(
      (controls, limit) =>
        controls.flatMap((control) => {
          if (control.closest('[aria-hidden=true]')) return [];
          // `SwitchRow` wraps its switch in a pressable row.
          const target = control.role === 'switch' ? control.closest('div[tabindex="-1"]') : null;
          const { width, height } = (target ?? control).getBoundingClientRect();
          if (Math.round(Math.min(width, height)) >= limit) return [];
          return `Target of ${width}×${height}: ${control.ariaLabel ?? control.textContent}`;
        }),
      minSize,
    );
}

/** Returns the visible words that wrap onto a second line because their box is too narrow. */
export function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const findings: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (node.parentElement!.closest('[aria-hidden=true]')) continue;
      for (const { 0: word, index } of node.nodeValue!.matchAll(/[\p{L}\p{M}\p{N}₹]+/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1) findings.push(`Broken word: ${word} in "${node.nodeValue}"`);
      }
    }
    return findings;
  });
}

/** Returns the visible text that ends in `script` and is cut short. Addresses may be shortened. */
export function findTruncatedText(page: Page, script: string): Promise<string[]> {
  return page.evaluate((scriptName) => {
    const endsInScript = new RegExp(`\\p{Script=${scriptName}}\\P{L}*$`, 'u');
    return [...document.querySelectorAll('[dir=auto]:not([aria-hidden=true] *)')]
      .filter(({ textContent }) => endsInScript.test(textContent))
      .filter((element) => getComputedStyle(element).textOverflow === 'ellipsis')
      .filter((box) => box.scrollWidth > box.clientWidth || box.scrollHeight > box.clientHeight + 2)
      .map(({ textContent }) => `Truncated: ${textContent}`);
  }, script);
}
