import { router } from 'expo-router';

export const openAsset = (id: string) =>
  router.push({ pathname: '/asset/[id]', params: { id } });

export const navigateTo = (id: string) =>
  router.push({ pathname: '/asset/[id]/navigate', params: { id } });
