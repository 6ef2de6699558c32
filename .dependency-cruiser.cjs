const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const tests = '\\.test\\.tsx?$|^app/test/';

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('no-utils', {}, { path: '(^|/)utils/', pathNot: 'node_modules' }),
    forbid('app-never-imports-server', { path: '^app/' }, { path: '^server/' }),
    forbid('server-never-imports-app', { path: '^server/' }, { path: '^app/' }),
    forbid('shared-code-stands-alone', { path: '^(domain|typeset)/' }, { path: '^(app|server)/' }),
    forbid(
      'product-never-imports-tooling',
      { path: '^(app|server|domain|typeset)/', pathNot: tests },
      { path: '^(dev|test|bench)/' },
    ),
    forbid(
      'foundations-import-no-feature',
      { path: '^(app/src/(ui|data)|server/src/(sync|http|db))/', pathNot: tests },
      { path: '^(app|server)/src/features/' },
    ),
    forbid(
      'data-layer-runs-in-node',
      { path: '^app/src/data/' },
      { path: ['node_modules/(@?react-native|react/)', '^app/src/(ui|native)/'] },
    ),
    forbid(
      'only-the-phone-entry-imports-native',
      { pathNot: ['^app/index\\.js$', '^app/src/native/'] },
      { path: '^app/src/native/' },
    ),
    forbid(
      'the-server-typesets-in-a-child-process',
      { path: '^server/src/', pathNot: ['^server/src/typesetting/(worker|pages/)', tests] },
      { path: '^(typeset|server/src/typesetting/pages)/', dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'algebra-imports-only-domain',
      { path: '^server/src/algebra/', pathNot: tests },
      { path: '^(server/src|typeset)/', pathNot: '^server/src/(algebra/|childProcess)' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[^/]+/dist/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
