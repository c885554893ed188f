import { adminGuidesApi } from '@fault-tracker/contract/admin';

import { newOrganisation } from '../support';

export const fuseGuide = (faultCode = 'SIG/1 ä') => ({
  faultCode,
  firstNodeId: 'intact',
  nodes: [
    {
      id: 'intact',
      question: 'Is the fuse intact?',
      answers: [{ label: 'Yes' }, { label: 'No', actionId: 'fuse' }],
    },
  ],
  actions: [
    {
      id: 'fuse',
      title: 'Replace the fuse',
      steps: ['Fit one'],
      successRate: 0.8,
    },
  ],
});

export async function organisationWithGuide() {
  const organisation = await newOrganisation();
  const guide = fuseGuide();
  const save = (body) => organisation.admin.send(adminGuidesApi.save, { body });
  await save({ guide });
  return {
    ...organisation,
    guide,
    save,
    params: { faultCode: guide.faultCode },
  };
}
