import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';

import { DashboardScreen } from '../src/screens/dashboard/DashboardScreen';
import { createDashboard } from './dashboardFactories';
import { fakeApi } from './fakeApi';
import { renderWithProviders } from './renderWithProviders';

const DESTINATION_NAMES = [
  'Performance',
  'Maturities',
  'PortfolioDetail',
  'HoldingDetail',
  'DocumentsTab',
  'PaymentsTab',
  'ProfileTab',
];

const Stack = createNativeStackNavigator();

/** Renders the Dashboard among empty screens. `onOpenRoute` receives the name and params of each one opened. */
export function renderDashboard(options = {}) {
  const onOpenRoute = jest.fn();
  const controls = renderWithProviders(
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({ focus: () => onOpenRoute(route.name, route.params) })}
    >
      <Stack.Screen name="Dashboard" component={DashboardScreen} />
      {DESTINATION_NAMES.map((name) => (
        <Stack.Screen key={name} name={name}>
          {() => null}
        </Stack.Screen>
      ))}
    </Stack.Navigator>,
    options,
  );
  return { ...controls, onOpenRoute };
}

export async function renderLoadedDashboard(overrides = {}, options = {}) {
  const dashboard = createDashboard(overrides);
  fakeApi.stubResponse('GET /dashboard', dashboard);
  const controls = renderDashboard(options);
  await screen.findByRole('heading', { name: dashboard.clientName });
  return controls;
}
