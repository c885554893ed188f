import { router } from 'expo-router';

export const openAsset = (id: string) =>
  router.push({ pathname: '/asset/[id]', params: { id } });
