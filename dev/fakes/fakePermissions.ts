import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
  SettingsPage,
} from '../../src/services/interfaces/permissions';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface FakePermissions extends PermissionService {
  /** Changes a permission as the user would in the OS settings. */
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** Sets the status that the system prompt results in. The default is `granted`. */
  setPromptAnswer(name: PermissionName, status: PermissionStatus): void;
  getStatuses(): PermissionStatuses;
  /** Returns the permissions for which a system prompt was shown, in order. */
  getShownPrompts(): PermissionName[];
  getOpenedSettingsPages(): SettingsPage[];
}

/** Each permission starts as never requested, unless `initialStatuses` says otherwise. */
export function createFakePermissions(
  initialStatuses: Partial<PermissionStatuses> = {},
): FakePermissions {
  const statuses: PermissionStatuses = {
    camera: 'denied',
    location: 'denied',
    notifications: 'denied',
    ...initialStatuses,
  };
  const promptAnswers: Partial<PermissionStatuses> = {};
  const shownPrompts: PermissionName[] = [];
  const openedSettingsPages: SettingsPage[] = [];

  return {
    checkPermission: async (name) => statuses[name],
    async requestPermission(name) {
      if (statuses[name] === 'denied') {
        shownPrompts.push(name);
        statuses[name] = promptAnswers[name] ?? 'granted';
      }
      return statuses[name];
    },
    async openSettings(page) {
      openedSettingsPages.push(page);
    },
    setStatus(name, status) {
      statuses[name] = status;
    },
    setPromptAnswer(name, status) {
      promptAnswers[name] = status;
    },
    getStatuses: () => ({ ...statuses }),
    getShownPrompts: () => [...shownPrompts],
    getOpenedSettingsPages: () => [...openedSettingsPages],
  };
}
