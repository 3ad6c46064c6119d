import { html, type SafeHtml } from '@foilio/domain/html';
import { DEFAULT_THEME_ID, getTheme } from '@foilio/domain/themes';

const { colors } = getTheme(DEFAULT_THEME_ID);

/** Styles are inline because mail clients drop style sheets. */
export function renderEmailLayout(title: string, content: SafeHtml): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
      </head>
      <body style="margin:0;padding:24px 12px;background:${colors.surface}">
        <div
          style="max-width:480px;margin:auto;border-radius:18px;overflow:hidden;background:${colors.background}"
        >
          <div
            style="padding:24px;font:600 28px Georgia,serif;background:${colors.hero};color:${colors.onHero}"
          >
            Foilio<span style="color:${colors.heroAccent}">.</span>
          </div>
          <div style="padding:24px;font:15px/22px Helvetica,Arial,sans-serif;color:${colors.text}">
            <h1 style="margin:0 0 14px;font:600 22px/28px Georgia,serif">${title}</h1>
            ${content}
          </div>
        </div>
      </body>
    </html>`.markup;
}
