import { css } from './css';

export const COMPONENT_STYLES = css`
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
  .top-title {
    max-width: 100%;
    padding-block: 10px 14px;
    text-align: center;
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
    margin-top: auto;
    padding-block: 36px 24px;
    text-align: center;
  }
  .credit .serif {
    color: var(--text);
    font-size: 1rem;
  }
  .message {
    text-wrap: balance;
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
    display: grid;
    flex: 1;
    align-content: center;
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
