const core = jest.requireMock('expo-modules-core');
const fakes = new Map();

for (const name of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const usual = core[name];
  core[name] = (moduleName) => fakes.get(moduleName) ?? usual(moduleName);
}

/** Stands in for a library's Swift and Kotlin, if called before the library loads. */
export function fakeNativeModule(name, members = {}) {
  const module = Object.assign(new core.NativeModule(), members, {
    __expo_module_name__: name,
  });
  fakes.set(name, module);
  return module;
}
