import { render, screen, waitFor } from '@testing-library/react-native';
import { createRef, useImperativeHandle, useState } from 'react';
import { Text } from 'react-native';

function SettableText({ ref }) {
  const [text, setText] = useState('initial');
  useImperativeHandle(ref, () => ({ setText }));
  return <Text>{text}</Text>;
}

it('renders a state update that arrives outside an act() scope', async () => {
  const ref = createRef();
  render(<SettableText ref={ref} />);

  await waitFor(() => ref.current.setText('updated'));

  expect(await screen.findByText('updated')).toBeOnTheScreen();
});
