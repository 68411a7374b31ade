/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    { name: 'no-file-cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-directory-cycle',
      severity: 'error',
      scope: 'folder',
      from: {},
      to: { circular: true },
    },
  ],
  options: {
    includeOnly: '^(apps|functions|packages)/',
    exclude: ['/(node_modules|dist)/', '\\.test\\.tsx?$'],
    // Type imports count too, which Knip's cycle check ignores.
    tsPreCompilationDeps: true,
    // For the phone app's `@/` alias.
    tsConfig: { fileName: 'tsconfig.app.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
