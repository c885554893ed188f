import { router } from 'expo-router';

import type { EditorTarget } from '../domain/draft';

export const openEditor = (target: EditorTarget) =>
  router.push({ pathname: '/logbook/edit', params: { ...target } });
