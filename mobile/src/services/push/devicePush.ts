export function createDevicePush(_: object) {
  return { register: () => Promise.resolve(false) };
}
