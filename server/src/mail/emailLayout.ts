import { html, type SafeHtml } from '@foilio/domain/html';
import { DEFAULT_THEME_ID, getTheme } from '@foilio/domain/themes';

export const EMAIL_COLORS = getTheme(DEFAULT_THEME_ID).colors;

/** Highlights the one fact that the email is about. */
export function renderEmailPanel(content: SafeHtml): SafeHtml {
  return html`<div
    style="margin:0 0 16px;padding:18px;border-radius:14px;background:${EMAIL_COLORS.accentSurface}"
  >
    ${content}
  </div>`;
}

/** Styles are inline because mail clients drop style sheets. */
export function renderEmailLayout(title: string, content: SafeHtml): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
      </head>
      <body style="margin:0;padding:24px 12px;background:${EMAIL_COLORS.surface}">
        <div
          style="max-width:480px;margin:auto;border-radius:18px;overflow:hidden;background:${EMAIL_COLORS.background}"
        >
          <div
            style="padding:24px;font:600 28px Georgia,serif;background:${EMAIL_COLORS.hero};color:${EMAIL_COLORS.onHero}"
          >
            Foilio<span style="color:${EMAIL_COLORS.heroAccent}">.</span>
          </div>
          <div
            style="padding:24px;font:15px/22px Helvetica,Arial,sans-serif;color:${EMAIL_COLORS.text}"
          >
            <h1 style="margin:0 0 14px;font:600 22px/28px Georgia,serif">${title}</h1>
            ${content}
          </div>
        </div>
      </body>
    </html>`.markup;
}
