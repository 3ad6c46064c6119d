import type { Page } from '@playwright/test';

/** react-native-web ignores the system's text size, so this imitates it. Returns an undo function. */
export async function scaleText(page: Page, factor: number): Promise<() => Promise<void>> {
  const undo = await page.evaluateHandle(systemScale => {
    // The scaling props never reach the DOM, so they are read from React's tree.
    function getMaxScale(element: HTMLElement): number {
      const [, node] =
        Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
      for (let fiber = node; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return Infinity;
    }

    const elements = document.querySelectorAll<HTMLElement>(
      '[dir="auto"], [dir="auto"] span, input, textarea',
    );
    const changes = [...elements].map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = Math.min(systemScale, getMaxScale(element));
      const { style } = element;
      return {
        style,
        original: { fontSize: style.fontSize, lineHeight: style.lineHeight },
        scaled: {
          fontSize: `${parseFloat(fontSize) * scale}px`,
          lineHeight: `${parseFloat(lineHeight) * scale}px`,
        },
      };
    });
    for (const { style, scaled } of changes) Object.assign(style, scaled);
    return () => changes.forEach(({ style, original }) => Object.assign(style, original));
  }, factor);
  return () => undo.evaluate(undoChanges => undoChanges());
}
