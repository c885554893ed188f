import type { AssetType } from '@fault-tracker/contract';
import { router } from 'expo-router';

export const openDocuments = (assetType: AssetType | undefined) =>
  router.push({ pathname: '/documents', params: { assetType } });
