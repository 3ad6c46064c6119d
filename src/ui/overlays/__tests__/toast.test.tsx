import { act, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { AppModal } from '../AppModal';
import { showToast, ToastHost } from '../toast';

function Overlays({ isModalVisible }: { isModalVisible: boolean }) {
  return (
    <>
      <AppModal isVisible={isModalVisible} onClose={() => {}}>
        {null}
      </AppModal>
      <ToastHost />
    </>
  );
}

beforeEach(() => {
  render(<Overlays isModalVisible={false} />);
  screen.rerender(<Overlays isModalVisible />);
  act(() => showToast('Not saved', 'error'));
});

test('shows a toast only inside an open modal, which covers the app', () => {
  const modal = screen.UNSAFE_getByType(Modal);
  expect(screen.getByText('Not saved')).toBe(within(modal).getByText('Not saved'));
});

test('keeps a toast on screen after the modal closes', () => {
  screen.rerender(<Overlays isModalVisible={false} />);
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});
