import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootRoutes } from '../../navigation/route_types';

interface EntryNavigation {
  openVaccine: (vaccineId: string) => void;
  openDisease: (diseaseId: string) => void;
}

/** Pushes a new page each time, so that Back retraces a path between vaccines and diseases. */
export function useEntryNavigation(): EntryNavigation {
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes>>();
  return {
    openVaccine: (vaccineId) => navigation.push('VaccineDetail', { vaccineId }),
    openDisease: (diseaseId) => navigation.push('DiseaseDetail', { diseaseId }),
  };
}
