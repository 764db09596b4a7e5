/** Native modules that ship no Jest mock. The JavaScript components above them run unchanged. */
export const turboModules = {
  MLRNCameraModule: { setStop: jest.fn() },
  MLRNLogModule: { onLog: () => ({ remove: jest.fn() }), setLogLevel: jest.fn() },
  RNCTimePicker: { open: jest.fn() },
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};

export function findTurboModule(name: string) {
  return turboModules[name] ?? (name.startsWith('MLRN') ? {} : undefined);
}
