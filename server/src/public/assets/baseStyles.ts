import { css } from './css';

export const BASE_STYLES = css`
  *,
  ::before,
  ::after {
    box-sizing: border-box;
    margin: 0;
  }
  html {
    --gutter: 18px;
    -webkit-text-size-adjust: 100%;
    scroll-padding: 48px 0 120px;
  }
  body {
    display: flex;
    flex-direction: column;
    min-height: 100dvh;
    background: var(--background);
    color: var(--text);
    font:
      1rem/1.4 inter,
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-tap-highlight-color: transparent;
  }
  main {
    display: flex;
    flex: 1;
    flex-direction: column;
  }
  h1,
  h2,
  .serif {
    font:
      600 1.375rem/1.25 fraunces,
      ui-serif,
      Georgia,
      serif;
  }
  h1 {
    font-size: 2rem;
    line-height: 1.15;
  }
  strong {
    font-weight: 600;
  }
  a {
    color: inherit;
    text-decoration: none;
  }
  ul {
    padding: 0;
    list-style: none;
  }
  img,
  svg {
    display: block;
    flex: none;
  }
  img {
    object-fit: cover;
    color: transparent;
  }
  .icon {
    width: 24px;
    height: 24px;
    fill: none;
    stroke: currentColor;
    stroke-width: 1.8;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  :focus-visible {
    outline: 2px solid var(--accent-text);
    outline-offset: 2px;
  }
  a:active,
  button:active,
  label:active > .option {
    opacity: 0.7;
  }
  [hidden] {
    display: none !important;
  }
  .container {
    width: 100%;
    max-width: 1040px;
    margin-inline: auto;
    padding-inline: var(--gutter);
  }
  .narrow {
    max-width: 560px;
  }
  .stack {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 18px;
  }
  .row {
    display: flex;
    align-items: center;
    gap: 14px;
  }
  .grow {
    flex: 1;
    min-width: 0;
  }
  .muted {
    color: var(--text-muted);
    font-size: 0.875rem;
    font-weight: 400;
  }
  .truncate {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .overline {
    color: var(--accent-text);
    font-size: 0.75rem;
    font-weight: 600;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
  .link {
    display: inline-flex;
    flex: none;
    align-items: center;
    min-height: 44px;
    color: var(--accent-text);
    font-weight: 600;
  }
  .card {
    padding: 14px;
    border: 1px solid var(--border);
    border-radius: 18px;
    background: var(--surface);
  }
  .thumbnail {
    border-radius: 10px;
  }
  .button {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 10px;
    min-height: 54px;
    padding: 6px 24px;
    border: 1px solid transparent;
    border-radius: 14px;
    background: var(--primary);
    color: var(--on-primary);
    font: inherit;
    font-weight: 600;
    text-align: center;
    cursor: pointer;
  }
  .secondary {
    border-color: var(--border);
    background: var(--background);
    color: var(--text);
  }
  .small {
    flex: none;
    min-height: 44px;
    padding-inline: 16px;
    font-size: 0.9375rem;
  }
  .avatar {
    display: grid;
    flex: none;
    place-items: center;
    width: 2em;
    height: 2em;
    border-radius: 50%;
    background: var(--accent-surface);
    color: var(--accent-text);
    font-size: 16px;
  }
  .top-bar {
    display: grid;
    grid-template-columns: 44px minmax(0, 1fr) 44px;
    align-items: center;
    justify-items: center;
    min-height: 64px;
  }
  .top-bar h1,
  .brand {
    font-size: 1.25rem;
  }
  .brand {
    gap: 10px;
    max-width: 100%;
    min-height: 44px;
  }
  .back {
    display: grid;
    place-items: center;
    width: 44px;
    height: 44px;
    margin-left: -28px;
    border-radius: 50%;
  }
  .action-bar {
    position: sticky;
    bottom: 0;
    z-index: 1;
    margin-top: auto;
    padding: 12px 0 max(12px, env(safe-area-inset-bottom));
    border-top: 1px solid var(--border);
    background: var(--background);
  }
  .action-bar .button {
    flex: 1;
  }
  .action-bar .brand {
    display: none;
  }
  .credit {
    padding-block: 36px 24px;
    text-align: center;
  }
  .credit .serif {
    color: var(--text);
    font-size: 1rem;
  }
  .message {
    display: grid;
    justify-items: center;
    gap: 10px;
    padding-block: 30px 10px;
    text-align: center;
  }
  .message p {
    max-width: 26rem;
    color: var(--text-muted);
  }
  .message .button {
    margin-top: 14px;
  }
  .centered {
    margin-block: auto;
  }
  .message-icon {
    display: grid;
    place-items: center;
    width: 76px;
    height: 76px;
    margin-bottom: 8px;
    border-radius: 50%;
    background: var(--accent-surface);
    color: var(--accent-text);
  }
  .message-icon svg {
    width: 34px;
    height: 34px;
  }
  .message-icon.success {
    background: var(--success-surface);
    color: var(--success);
  }
  @media (hover: hover) {
    .button:hover {
      opacity: 0.88;
    }
    .secondary:hover,
    .back:hover {
      background: var(--surface);
    }
    .link:hover {
      text-decoration: underline;
    }
  }
  @media (min-width: 768px) {
    html {
      --gutter: 24px;
    }
    .top-bar {
      min-height: 88px;
    }
    .action-bar .brand {
      display: flex;
    }
    .action-bar .brand + .button {
      flex: 0 0 260px;
    }
  }
`;
