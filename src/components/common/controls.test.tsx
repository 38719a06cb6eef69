import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { SIZES } from '../../constants/layout';
import { ListRow } from '../lists/ListRow';
import { BackHeader } from './BackHeader';
import { Button } from './Button';
import { Chip } from './Chip';
import { IconButton } from './IconButton';
import { SectionTitle } from './SectionTitle';
import { Segments } from './Segments';
import { TextLink } from './TextLink';

describe.each([
  ['Button', 'Next', (onPress) => <Button label="Next" onPress={onPress} />],
  [
    'IconButton',
    'Share',
    (onPress) => <IconButton icon="share" accessibilityLabel="Share" onPress={onPress} />,
  ],
  ['TextLink', 'Forgot PIN', (onPress) => <TextLink label="Forgot PIN" onPress={onPress} />],
  ['Chip', 'Any year', (onPress) => <Chip kind="menu" label="Any year" onPress={onPress} />],
  ['ListRow', 'Change PIN', (onPress) => <ListRow title="Change PIN" onPress={onPress} />],
  ['BackHeader', 'Back', (onPress) => <BackHeader title="Holding" onBack={onPress} />],
  ['SectionTitle', 'See all maturities', (onPress) => <SectionTitle title="Maturities" onSeeAll={onPress} />],
])('%s', (_componentName, name, createElement) => {
  it('calls its handler without the press event', () => {
    const onPress = jest.fn();
    renderWithProviders(createElement(onPress));

    fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: {} });

    expect(onPress).toHaveBeenCalledWith();
  });

  it('is as wide as a touch target', () => {
    renderWithProviders(createElement(jest.fn()));

    expect(screen.getByRole('button', { name })).toHaveStyle({ minWidth: SIZES.touchTarget });
  });
});

it('disables a loading button', () => {
  renderWithProviders(<Button label="Next" isLoading onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Next', busy: true })).toBeDisabled();
});

it('exposes a selected toggle chip as checked', () => {
  renderWithProviders(<Chip kind="toggle" label="Unread" isSelected onPress={jest.fn()} />);

  expect(screen.getByRole('checkbox', { name: 'Unread' })).toBeChecked();
});

it('exposes only the current segment as selected', () => {
  const options = [
    { value: 'holdings', label: 'Holdings' },
    { value: 'charts', label: 'Charts' },
  ];

  renderWithProviders(<Segments options={options} value="charts" onChange={jest.fn()} />);

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Charts');
});
