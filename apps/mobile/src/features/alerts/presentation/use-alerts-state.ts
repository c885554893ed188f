import { useStore } from 'zustand';

import { useServices } from '@/wiring';

import type { AlertsState } from '../domain/alerts';

export const useAlertsState = <Value>(select: (state: AlertsState) => Value) =>
  useStore(useServices().alerts.store, select);
