/**
 * Enhances pages that are complete without it. It runs in the head, before the first paint, so
 * that its `has-script` class shifts nothing.
 */
export const PAGE_SCRIPT = `
document.documentElement.classList.add('has-script');

function setUpSlider(slider) {
  const input = slider.querySelector('input');
  const showPosition = () => {
    slider.style.setProperty('--position', input.value + '%');
    input.setAttribute('aria-valuetext', input.value + '% before, ' + (100 - input.value) + '% after');
  };
  const moveToPointer = event => {
    const bounds = slider.getBoundingClientRect();
    input.value = ((event.clientX - bounds.left) / bounds.width) * 100;
    showPosition();
  };
  input.addEventListener('input', showPosition);
  slider.addEventListener('click', event => event.target !== input && moveToPointer(event));
  // A drag must start sideways, so that scrolling past the photo does not move the divider.
  let dragStart, isDragging;
  slider.addEventListener('pointerdown', event => {
    slider.setPointerCapture(event.pointerId);
    dragStart = event;
    isDragging = false;
  });
  slider.addEventListener('pointermove', event => {
    if (!slider.hasPointerCapture(event.pointerId)) return;
    isDragging ||= Math.abs(event.x - dragStart.x) > Math.abs(event.y - dragStart.y);
    if (isDragging) moveToPointer(event);
  });
  showPosition();
}

function setUpBookingForm(form) {
  const days = form.querySelector('.days');
  const selectedDay = days?.querySelector('label:has(:checked)');
  if (selectedDay) days.scrollLeft = selectedDay.offsetLeft - days.clientWidth / 2;
  days?.addEventListener('change', () => {
    for (const time of form.querySelectorAll('.times :checked')) time.checked = false;
  });
}

// Keeps typed text while the visitor changes the service. Writing fails when storage is blocked,
// which affects nothing else because this runs last.
function keepDraft(field) {
  field.value ||= sessionStorage.getItem(field.name) ?? '';
  field.addEventListener('input', () => sessionStorage.setItem(field.name, field.value));
}

function setUpCopyButton(button) {
  button.hidden = !navigator.clipboard;
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.copy);
    button.textContent = 'Copied';
  });
}

addEventListener('DOMContentLoaded', () => {
  document.querySelectorAll('.slider').forEach(setUpSlider);
  document.querySelectorAll('form').forEach(setUpBookingForm);
  document.querySelectorAll('[data-copy]').forEach(setUpCopyButton);
  document.querySelectorAll('[data-draft]').forEach(keepDraft);
  if (document.querySelector('.status-link')) sessionStorage.clear();
});
`;
