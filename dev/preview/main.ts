const MIN_FRAMED_WIDTH = 900;

// The app runs in an iframe, so that its window has a phone's size. `?app` leaves the frame out.
const isFramed =
  window.innerWidth >= MIN_FRAMED_WIDTH && !new URLSearchParams(location.search).has('app');
const root = document.getElementById('root') as HTMLElement;

if (isFramed) void import('./panel/renderFrame').then(({ renderFrame }) => renderFrame(root));
else void import('./renderApp').then(({ renderApp }) => renderApp(root));
