import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { VirtualList } from '../VirtualList';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 60 } } };

function NameList({ names }: { names: string[] }) {
  return <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getCellLayoutHandler(text: string) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) element = element.parent;
  return element.props.onLayout;
}

beforeEach(() => jest.useFakeTimers());

test('ignores a layout event that arrives after its item was removed', () => {
  render(<NameList names={['Maya', 'Theo']} />);
  const reportLayout = getCellLayoutHandler('Theo');
  screen.rerender(<NameList names={['Maya']} />);
  expect(() => act(() => reportLayout(LAYOUT_EVENT))).not.toThrow();
});
