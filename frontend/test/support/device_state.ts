import type { Dose, ProfileRecords } from '@/domain/records/record_types';
import type { FamilyView } from '@/store/replica/family_view';
import type { Services } from '@/store/services';
import { getAppStatus, type AppStatus } from '@/store/session/app_status';

interface Device {
  services: Services;
}

export function getStatus({ services }: Device): AppStatus {
  const hasFamily = services.replicas.getActiveView() !== null;
  return getAppStatus(services.session.store.getState().status, hasFamily);
}

export function getView({ services }: Device): FamilyView {
  const view = services.replicas.getActiveView();
  if (view === null) {
    throw new Error('The device has no family');
  }
  return view;
}

export function getFirstProfile(device: Device): ProfileRecords {
  const [records] = getView(device).profiles;
  if (records === undefined) {
    throw new Error('The active family has no profile');
  }
  return records;
}

export function listProfileNames(device: Device): string[] {
  return getView(device).profiles.map(({ profile }) => profile.name);
}

export function listDoses(device: Device): Dose[] {
  return getView(device).profiles.flatMap(({ doses }) => doses);
}

export function listNoticeCodes({ services }: Device): string[] {
  return services.notices.list().map(({ code }) => code);
}

export function getUserId({ services }: Device): string {
  const { user } = services.session.store.getState();
  if (user === null) {
    throw new Error('The device is signed out');
  }
  return user.id;
}
