/** The folders of Core/src. Each may import only from those before it. */
const LAYERS = ['model', 'ports', 'data', 'devices', 'insulin', 'alarms', 'history', 'engine'];

/** The same order holds inside insulin/. */
const INSULIN = ['formula', 'pump', '(calculator|basal|pairing)'].map((name) => `insulin/${name}`);

const downwardOnly = (folders) =>
  folders.slice(0, -1).map((folder, index) => ({
    name: 'imports-run-downward',
    severity: 'error',
    from: { path: `^Core/src/${folder}/` },
    to: { path: `^Core/src/(${folders.slice(index + 1).join('|')})/` },
  }));

export default {
  forbidden: [
    ...downwardOnly(LAYERS),
    ...downwardOnly(INSULIN),
    {
      name: 'only-the-eight-folders',
      severity: 'error',
      from: { path: '^Core/src/' },
      to: { path: '^Core/src/', pathNot: `^Core/src/(${LAYERS.join('|')})/` },
    },
    { name: 'no-import-cycles', severity: 'error', from: {}, to: { circular: true } },
  ],
  options: { includeOnly: '^(Core|Simulator|Server)/src/', tsPreCompilationDeps: true },
};
