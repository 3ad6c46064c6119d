import { css } from './css';

// Without JavaScript, the two photos of a slider stand side by side.
export const PHOTO_STYLES = css`
  .photo {
    width: 100%;
    height: auto;
    aspect-ratio: 4 / 5;
    border-radius: 18px;
    background: var(--surface);
  }
  .slider {
    --position: 50%;
    position: relative;
    display: grid;
    grid-template-columns: 1fr 1fr;
    overflow: hidden;
    border-radius: 18px;
  }
  .slider .photo {
    border-radius: 0;
  }
  .slider-label {
    position: absolute;
    top: 12px;
    left: 12px;
    padding: 3px 10px;
    border-radius: 99px;
    background: #1c1c1c;
    color: #fff;
    font-size: 0.75rem;
    font-weight: 600;
  }
  .slider-label + .slider-label {
    right: 12px;
    left: auto;
  }
  .slider input,
  .slider-handle {
    display: none;
  }
  .has-script .slider {
    grid-template-columns: 1fr;
    cursor: ew-resize;
    touch-action: pan-y pinch-zoom;
    -webkit-user-select: none;
    user-select: none;
  }
  .has-script .slider .photo {
    grid-area: 1 / 1;
    pointer-events: none;
  }
  .has-script .slider .before {
    clip-path: inset(0 calc(100% - var(--position)) 0 0);
  }
  .has-script .slider input {
    position: absolute;
    inset: 0;
    display: block;
    width: 100%;
    height: 100%;
    opacity: 0;
    pointer-events: none;
  }
  .has-script .slider-handle {
    position: absolute;
    inset: 0;
    display: grid;
    place-items: center;
    background: linear-gradient(#fff, #fff) center / 2px 100% no-repeat;
    transform: translateX(calc(var(--position) - 50%));
  }
  .slider-handle svg {
    width: 44px;
    height: 44px;
    padding: 11px;
    border-radius: 50%;
    background: #fff;
    color: #111;
    box-shadow: 0 2px 10px #0004;
  }
  .slider input:focus-visible + .slider-handle svg {
    outline: 3px solid #111;
    box-shadow: 0 0 0 6px #fff;
  }
`;
