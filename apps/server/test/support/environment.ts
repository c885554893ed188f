import { builtinEnvironments } from 'vitest/runtime';

/** Node, but a worker closes the server that its test files shared before it ends. */
export default {
  ...builtinEnvironments.node,
  async setup(global, options) {
    const node = await builtinEnvironments.node.setup(global, options);
    return {
      async teardown() {
        await (await global.sharedTestServer)?.close();
        await node.teardown(global);
      },
    };
  },
};
