const OPERATIONS = {
  storage: ['getAllKeys', 'multiGet', 'multiSet', 'multiRemove'],
  photoFiles: ['listPaths', 'copyFrom', 'remove'],
  temporaryFiles: ['consumeDocument', 'write', 'remove', 'removeStaleFiles', 'clear'],
  imageProcessor: ['convertToJpeg'],
};
const SPACE_CONSUMING_METHODS = [
  'multiSet',
  'copyFrom',
  'write',
  'convertToJpeg',
  'consumeDocument',
];

/**
 * Wraps every storage and file operation of `services`. Once armed, the operation at `faultIndex`
 * meets the fault:
 * - "failure": it rejects.
 * - "fullDisk": from then on, every operation that needs space rejects.
 * - "kill": neither it nor any later operation takes effect or settles.
 */
export function createFaultInjector(device, services, faultKind, faultIndex) {
  const injector = { isArmed: false, operationNames: [] };

  for (const [serviceName, methodNames] of Object.entries(OPERATIONS)) {
    for (const methodName of methodNames) {
      const operation = services[serviceName][methodName];
      const operationName = `${serviceName}.${methodName}`;

      services[serviceName][methodName] = async (...parameters) => {
        if (!injector.isArmed) return operation(...parameters);
        const index = injector.operationNames.push(operationName) - 1;
        const isAffected = {
          // By contract, temporaryFiles.remove never rejects.
          failure: index === faultIndex && operationName !== 'temporaryFiles.remove',
          fullDisk: index >= faultIndex && SPACE_CONSUMING_METHODS.includes(methodName),
          kill: index >= faultIndex,
        }[faultKind];
        if (!isAffected) return operation(...parameters);

        // File writes are not atomic.
        if (methodName === 'copyFrom') device.photos.set(parameters[1], Buffer.from('partial'));
        if (faultKind === 'kill') return new Promise(() => {});
        throw new Error(`Injected ${faultKind} in ${operationName}`);
      };
    }
  }
  return injector;
}
