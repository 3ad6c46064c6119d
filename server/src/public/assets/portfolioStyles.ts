import { css } from './css';

export const PORTFOLIO_STYLES = css`
  .hero {
    padding-block: 30px;
    background: var(--hero);
    color: var(--on-hero);
    text-align: center;
  }
  .hero .container {
    display: grid;
    justify-items: center;
    gap: 6px;
    max-width: 720px;
  }
  .hero .avatar {
    margin-bottom: 8px;
    font-size: 36px;
  }
  .hero h1 {
    text-wrap: balance;
  }
  .hero .long-name {
    font-size: clamp(1.5rem, 5vw, 2.25rem);
  }
  .hero p {
    white-space: pre-line;
  }
  .bio {
    opacity: 0.84;
  }
  .location {
    color: var(--hero-accent);
    font-size: 0.875rem;
    text-wrap: balance;
  }
  .location svg {
    display: inline;
    margin-right: 4px;
    vertical-align: -3px;
    width: 16px;
    height: 16px;
  }
  .hero.overlapped {
    margin-bottom: -56px;
    padding-bottom: 78px;
  }
  .feature {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 14px;
  }
  .feature-details {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 10px 14px;
  }
  .feature-details .grow {
    flex-basis: 7rem;
  }
  .feature-details .grow:has(.long-title) {
    flex-basis: 100%;
  }
  .feature-title {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 3;
    margin-bottom: 2px;
    font-size: 1.25rem;
  }
  .post-details .button,
  .feature-details .overline,
  .feature-details .chips {
    display: none;
  }
  .post-details {
    gap: 10px;
    padding-top: 4px;
  }
  .post-details .long-title {
    font-size: 1.25rem;
    line-height: 1.35;
  }
  .section {
    margin-top: 30px;
  }
  .section-heading {
    justify-content: space-between;
    min-height: 44px;
    margin-bottom: 6px;
  }
  .grid {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 18px 10px;
  }
  .grid a {
    display: block;
    border-radius: 14px;
  }
  .grid-photo {
    aspect-ratio: 4 / 5;
    margin-bottom: 8px;
    content-visibility: auto;
  }
  .grid .photo {
    border-radius: 14px;
  }
  .grid strong {
    font-size: 0.9375rem;
  }
  .grid .muted {
    font-size: 0.8125rem;
  }
  .chips {
    display: flex;
    flex-wrap: wrap;
    column-gap: 8px;
  }
  .chips a {
    display: block;
    min-width: 44px;
    padding-block: 4px;
    border-radius: 22px;
  }
  .chips span {
    display: block;
    padding: 8px 14px;
    border: 1px solid var(--border);
    border-radius: 18px;
    background: var(--background);
    font-size: 0.875rem;
    line-height: 1.125rem;
    font-weight: 600;
  }
  .chips [aria-current] span {
    border-color: var(--primary);
    background: var(--primary);
    color: var(--on-primary);
  }
  .filters {
    margin-bottom: 12px;
  }
  .scrolling {
    margin-inline: calc(-1 * var(--gutter));
    padding: 4px var(--gutter);
    overflow-x: auto;
    scrollbar-width: thin;
  }
  .filters .chips {
    flex-wrap: nowrap;
    width: max-content;
  }
  .services {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    column-gap: 48px;
  }
  .services a {
    min-height: 68px;
    height: 100%;
    padding-block: 10px;
    border-bottom: 1px solid var(--border);
  }
  .services svg {
    margin: 0 -6px;
    color: var(--accent);
  }
  .price {
    flex: none;
    font-variant-numeric: tabular-nums;
  }
  @media (hover: hover) {
    .grid a:hover img {
      opacity: 0.88;
    }
    .services a:hover strong {
      color: var(--accent-text);
    }
  }
  @media (min-width: 768px) {
    .hero {
      padding-top: 48px;
    }
    .hero h1 {
      font-size: 3rem;
    }
    .bio {
      font-size: 1.125rem;
    }
    .hero.overlapped {
      margin-bottom: -64px;
      padding-bottom: 100px;
    }
    .feature {
      grid-template-columns: repeat(2, minmax(0, 1fr));
      align-items: center;
      gap: 0;
      overflow: hidden;
      border-radius: 24px;
      background: var(--surface);
    }
    .feature .photo,
    .feature .slider {
      border-radius: 0;
    }
    .feature-details,
    .post-details {
      display: grid;
      justify-items: start;
      gap: 14px;
      padding: 8% 12%;
    }
    .feature-details .overline {
      display: block;
    }
    main:has(.post-details) .action-bar {
      display: none;
    }
    .post-details .button,
    .feature-details .chips {
      display: flex;
    }
    .feature-title,
    .post-details h1 {
      margin-bottom: 6px;
      font-size: 2.5rem;
      line-height: 1.15;
    }
    .feature .long-title {
      font-size: 1.5rem;
      line-height: 1.3;
    }
    .feature .muted {
      font-size: 1rem;
    }
    .feature .button {
      min-height: 54px;
      margin-top: 10px;
      padding-inline: 30px;
      background: var(--primary);
      color: var(--on-primary);
    }
    .section {
      margin-top: 48px;
    }
    .section h2 {
      font-size: 1.75rem;
    }
    .grid {
      grid-template-columns: repeat(3, minmax(0, 1fr));
      gap: 24px 18px;
    }
    .section .services {
      grid-template-columns: repeat(2, minmax(0, 1fr));
    }
  }
`;
