import { expect, test } from 'vitest';

import root from '../../../package.json';
import server from '../package.json';

test("the published package installs every one of the server's libraries", () => {
  const { '@fault-tracker/contract': _bundled, ...libraries } =
    server.dependencies;
  expect(root.dependencies).toEqual(libraries);
});
