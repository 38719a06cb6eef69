import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { adjustChart, CHART_WIDTH, dragOnChart, layOutChart, tapChart } from '../../../test/chartGestures';
import { createValuePoints } from '../../../test/dashboardFactories';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { playHaptic } from '../../services/device/haptics';
import * as horizontalAxisModule from './HorizontalAxis';
import { ValuationChart } from './ValuationChart';
import * as valueLineModule from './ValueLine';

jest.mock('../../services/device/haptics');

// At CHART_WIDTH these points lie near x = 0, 85, 170 and 255.
const POINTS = createValuePoints(['100000.00', '104000.10', '98000.00', '120000.00']);
const SECOND_POINT_X = 85;

function createChart(points) {
  return (
    <ValuationChart
      points={points}
      currency="GBP"
      renderReadout={({ date, value }) => <Text testID="readout">{`${date} ${value}`}</Text>}
    />
  );
}

function renderChart(options = {}) {
  renderWithProviders(createChart(POINTS), options);
  layOutChart(screen.getByRole('adjustable'));
}

describe('before a touch', () => {
  it('reads out the last point', () => {
    renderChart();

    expect(screen.getByTestId('readout')).toHaveTextContent('2027-01-04 120000.00');
  });

  it('shows no cursor', () => {
    renderChart();

    expect(screen.queryByTestId('chart-cursor')).toBeNull();
  });

  it('labels the value axis with round amounts', () => {
    renderChart();

    expect(screen.getAllByText(/£/).map(({ props }) => props.children)).toEqual([
      '£90k',
      '£100k',
      '£110k',
      '£120k',
    ]);
  });
});

describe('a tap', () => {
  it('reads out the nearest point, with its value unchanged', () => {
    renderChart();

    tapChart(SECOND_POINT_X + 20);

    expect(screen.getByTestId('readout')).toHaveTextContent('2027-01-02 104000.10');
  });

  it('shows the cursor', () => {
    renderChart();

    tapChart(SECOND_POINT_X);

    expect(screen.getByTestId('chart-cursor')).toBeOnTheScreen();
  });

  it('plays a haptic tick only when the selected point changes', () => {
    renderChart();
    tapChart(SECOND_POINT_X);

    tapChart(SECOND_POINT_X + 5);

    expect(playHaptic.mock.calls).toEqual([['selection']]);
  });

  it('is cleared by another period', () => {
    renderChart();
    tapChart(0);

    screen.rerender(createChart(createValuePoints(['1.00', '2.00'])));

    expect(screen.getByTestId('readout')).toHaveTextContent('2027-01-02 2.00');
  });
});

describe('a drag', () => {
  it('reads out the point where it ends', () => {
    renderChart();

    dragOnChart(CHART_WIDTH, SECOND_POINT_X);

    expect(screen.getByTestId('readout')).toHaveTextContent(/2027-01-02/);
  });

  it('stops at the first point when it leaves the plot', () => {
    renderChart();

    dragOnChart(SECOND_POINT_X, -40);

    expect(screen.getByTestId('readout')).toHaveTextContent(/2027-01-01/);
  });

  it.each([
    ['ValueLine', valueLineModule],
    ['HorizontalAxis', horizontalAxisModule],
  ])('does not render %s again', (componentName, componentModule) => {
    const component = jest.spyOn(componentModule, componentName);
    renderWithProviders(createChart(POINTS));

    dragOnChart(CHART_WIDTH, 0);

    expect(component).toHaveBeenCalledTimes(1);
  });

  it('is left to the scroll view when it is vertical', () => {
    renderChart();

    expect(getByGestureTestId('chart-pan').config).toMatchObject({ failOffsetYStart: -8, failOffsetYEnd: 8 });
  });
});

describe('with a screen reader', () => {
  it('speaks a summary', () => {
    renderChart();

    expect(screen.getByRole('adjustable')).toHaveAccessibleName(
      /From £100,000.00 on 1 Jan 2027 to £120,000.00/,
    );
  });

  it('steps to the previous point', () => {
    renderChart();

    adjustChart(screen.getByRole('adjustable'), 'decrement');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '£98,000.00 on 3 Jan 2027' });
  });

  it('does not step past the last point', () => {
    renderChart();

    adjustChart(screen.getByRole('adjustable'), 'increment');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '£120,000.00 on 4 Jan 2027' });
  });
});

describe('while amounts are hidden', () => {
  it('omits the value axis', () => {
    renderChart({ areAmountsHidden: true });

    expect(screen.queryByText(/£/)).toBeNull();
  });

  it('speaks no amount in the summary', () => {
    renderChart({ areAmountsHidden: true });

    expect(screen.getByRole('adjustable')).not.toHaveAccessibleName(/£/);
  });

  it('speaks no amount for the selected point', () => {
    renderChart({ areAmountsHidden: true });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'amount hidden on 4 Jan 2027' });
  });
});
