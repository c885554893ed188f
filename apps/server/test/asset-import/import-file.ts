import { assetsApi } from '@fault-tracker/contract';
import { assetImportApi } from '@fault-tracker/contract/admin';

import { formOf } from '../support/client';
import { newOrganisation } from '../support/organisation';

export async function newImporter() {
  const organisation = await newOrganisation();
  const { admin } = organisation;
  const send = (file, fields = {}) =>
    admin.send(assetImportApi.run, { form: formOf(Buffer.from(file), fields) });
  const asset = (id) => admin.call(assetsApi.get, { params: { id } });
  return {
    ...organisation,
    send,
    run: async (file, fields?) => (await send(file, fields)).body,
    asset,
    async pathOf(id) {
      const names = [];
      for (let node = await asset(id); node.parentId;) {
        node = await asset(node.parentId);
        names.unshift(node.name);
      }
      return names;
    },
  };
}
