import { type AssetType, sortDocuments } from '@fault-tracker/contract';

import { useDocuments, useUser } from '@/core/sync';

/** The documents of an asset type, or all; the user's language first. */
export const useDocumentsFor = (type: AssetType | undefined) =>
  sortDocuments(
    useDocuments().filter(({ assetType }) => !type || assetType === type),
    useUser().language,
  );
