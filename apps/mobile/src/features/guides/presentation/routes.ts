import { router } from 'expo-router';

export const openFix = (id: string) =>
  router.push({ pathname: '/alarm/[id]/fix', params: { id } });
