import { render, screen } from '@testing-library/react-native';
import { PdfView } from '../PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

test('shows the file with certificate validation on', () => {
  render(<PdfView uri="file:///cache/a.pdf" onError={jest.fn()} />);
  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///cache/a.pdf' },
    trustAllCerts: false,
  });
});

test('reports a load error', () => {
  const onError = jest.fn();
  render(<PdfView uri="file:///cache/a.pdf" onError={onError} />);
  screen.root.props.onError(new Error('Corrupt file'));
  expect(onError).toHaveBeenCalled();
});
