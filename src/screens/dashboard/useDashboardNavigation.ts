import { useNavigation } from '@react-navigation/native';

import type { DashboardScreenProps } from '../../types/mainTabNavigation';

type DashboardNavigation = DashboardScreenProps<'Dashboard'>['navigation'];

export function useDashboardNavigation(): DashboardNavigation {
  return useNavigation<DashboardNavigation>();
}
