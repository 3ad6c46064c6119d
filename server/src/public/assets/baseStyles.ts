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
    font-family: inherit;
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
  @media (min-width: 768px) {
    html {
      --gutter: 24px;
    }
  }
`;
